import { useState } from 'react';
import { useWindowLayout } from '@/theme/useWindowLayout';

interface DetailSelection {
  /** Whether the window has room for the detail beside the list. */
  isWide: boolean;
  selectedId: string | null;
  selectItem(id: string): void;
}

/** Holds a list's selection across rotations. A narrow window also calls `openDetailScreen`. */
export function useDetailSelection(openDetailScreen: (id: string) => void): DetailSelection {
  const { isWide } = useWindowLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function selectItem(id: string): void {
    setSelectedId(id);
    if (!isWide) openDetailScreen(id);
  }

  return { isWide, selectedId, selectItem };
}
