import { dequal } from 'dequal/lite';

/** Returns `items`, with the previous object for each unchanged one, so that React skips its row. */
export function reuseEqualItems<Item>(
  previousItems: Item[],
  items: Item[],
  getId: (item: Item) => string,
): Item[] {
  const previousItemsById = new Map(previousItems.map((item) => [getId(item), item]));
  return items.map((item) => {
    const previousItem = previousItemsById.get(getId(item));
    return previousItem && dequal(previousItem, item) ? previousItem : item;
  });
}
