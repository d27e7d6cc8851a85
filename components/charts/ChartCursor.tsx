import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';

interface ChartCursor {
  /** An index into the run's series, or null until a chart is touched. */
  cursorIndex: number | null;
  setCursorIndex(index: number): void;
}

const ChartCursorContext = createContext<ChartCursor | null>(null);

/** Shares one cursor. A move renders only the components that read it, not the paths below them. */
export function ChartCursorProvider({ children }: { children: ReactNode }): ReactElement {
  const [cursorIndex, setCursorIndex] = useState<number | null>(null);
  return (
    <ChartCursorContext value={{ cursorIndex, setCursorIndex }}>{children}</ChartCursorContext>
  );
}

export function useChartCursor(): ChartCursor {
  const cursor = use(ChartCursorContext);
  if (cursor === null) throw new Error('useChartCursor requires a ChartCursorProvider');
  return cursor;
}
