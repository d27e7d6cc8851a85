import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

const MIN_WIDE_LAYOUT_WIDTH = 700;

interface DetailSelection {
  /** Whether the window has room for the detail beside the list. */
  isWide: boolean;
  selectedId: string | null;
  selectItem(id: string): void;
}

/** Holds a list's selection across rotations. A narrow window also calls `openDetailScreen`. */
export function useDetailSelection(openDetailScreen: (id: string) => void): DetailSelection {
  const { width, height } = useWindowDimensions();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const isWide = width >= MIN_WIDE_LAYOUT_WIDTH && width > height;

  function selectItem(id: string): void {
    setSelectedId(id);
    if (!isWide) openDetailScreen(id);
  }

  return { isWide, selectedId, selectItem };
}
