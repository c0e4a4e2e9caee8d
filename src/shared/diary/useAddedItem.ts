import { useState } from 'react';

/** Returns the item that the latest change of `items` added, if any. The first loaded list adds none. */
export function useAddedItem<Item extends { id: string }>(items: Item[] | undefined): Item | undefined {
  const [state, setState] = useState<{ items?: Item[]; addedItem?: Item }>({ items });
  if (items !== state.items) {
    const previousIds = new Set((state.items ?? items)?.map(({ id }) => id));
    setState({ items, addedItem: items?.find(({ id }) => !previousIds.has(id)) });
  }
  return state.addedItem;
}
