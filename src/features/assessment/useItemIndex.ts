import { useEffect, useState } from 'react';

/** Long enough to show the selection, and shorter than the double tap interval. */
const ADVANCE_DELAY_MS = 220;

interface ItemIndexState {
  itemIndex: number;
  /** Also cancels a scheduled change. */
  setItemIndex(itemIndex: number): void;
  scheduleItemIndex(itemIndex: number): void;
}

/** The index of the visible card, which changes at once or after `ADVANCE_DELAY_MS`. */
export function useItemIndex(initialIndex: number): ItemIndexState {
  const [{ itemIndex, scheduledIndex }, setIndexes] = useState({
    itemIndex: initialIndex,
    scheduledIndex: initialIndex,
  });

  useEffect(() => {
    if (scheduledIndex === itemIndex) return;
    const timeoutId = setTimeout(
      () => setIndexes({ itemIndex: scheduledIndex, scheduledIndex }),
      ADVANCE_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [itemIndex, scheduledIndex]);

  return {
    itemIndex,
    setItemIndex: (index) => setIndexes({ itemIndex: index, scheduledIndex: index }),
    scheduleItemIndex: (index) => setIndexes({ itemIndex, scheduledIndex: index }),
  };
}
