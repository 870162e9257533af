export function splitIntoChunks<Item>(items: Item[], maxLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / maxLength) }, (_, index) =>
    items.slice(index * maxLength, (index + 1) * maxLength),
  );
}
