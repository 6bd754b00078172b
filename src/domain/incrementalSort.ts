type Comparator<Item> = (left: Item, right: Item) => number;

/** Returns the index in `sortedItems`, from `startIndex` on, for `item`. */
function findInsertionIndex<Item>(
  sortedItems: readonly Item[],
  item: Item,
  startIndex: number,
  compare: Comparator<Item>,
): number {
  let low = startIndex;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(sortedItems[middle] as Item, item) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function mergeSorted<Item>(
  sortedItems: readonly Item[],
  sortedAdditions: readonly Item[],
  compare: Comparator<Item>,
): Item[] {
  const merged: Item[] = [];
  let index = 0;
  function copyItemsUntil(endIndex: number) {
    while (index < endIndex) {
      merged.push(sortedItems[index++] as Item);
    }
  }
  sortedAdditions.forEach(item => {
    copyItemsUntil(findInsertionIndex(sortedItems, item, index, compare));
    merged.push(item);
  });
  copyItemsUntil(sortedItems.length);
  return merged;
}

/**
 * Returns a sort function that reuses its previous result. Any input sorts
 * correctly. It is fast when unchanged items keep their order and new ones come
 * last, as in the store, because only the new ones are then compared.
 */
export function createIncrementalSorter<Item>(compare: Comparator<Item>) {
  let previousItems: readonly Item[] = [];
  let sortedItems: readonly Item[] = [];

  return (items: readonly Item[]): readonly Item[] => {
    const removedItems = new Set<Item>();
    let keptCount = 0;
    previousItems.forEach(item => {
      if (items[keptCount] === item) {
        keptCount += 1;
      } else {
        removedItems.add(item);
      }
    });
    const additions = items.slice(keptCount).sort(compare);

    previousItems = items;
    sortedItems =
      keptCount === 0
        ? additions
        : mergeSorted(
            sortedItems.filter(item => !removedItems.has(item)),
            additions,
            compare,
          );
    return sortedItems;
  };
}
