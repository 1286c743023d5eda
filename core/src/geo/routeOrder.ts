/** A stop, line or turn at a distance along a route. */
export interface RouteItem {
  atRouteM: number;
}

export function sortByRoute<Item extends RouteItem>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.atRouteM - second.atRouteM);
}

/** The index of the first of `sortedItems` at or after `startM`, or their count if there is none. */
export function findIndexFrom(sortedItems: RouteItem[], startM: number): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sortedItems[middle].atRouteM < startM) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Both ends are inclusive. */
export function listItemsBetween<Item extends RouteItem>(
  sortedItems: Item[],
  startM: number,
  endM: number,
): Item[] {
  const startIndex = findIndexFrom(sortedItems, startM);
  let endIndex = startIndex;
  while (endIndex < sortedItems.length && sortedItems[endIndex].atRouteM <= endM) endIndex++;
  return sortedItems.slice(startIndex, endIndex);
}

export function findNearestItem<Item extends RouteItem>(
  sortedItems: Item[],
  centreM: number,
  rangeM: number,
): Item | undefined {
  return listItemsBetween(sortedItems, centreM - rangeM, centreM + rangeM)
    .sort(
      (first, second) => Math.abs(first.atRouteM - centreM) - Math.abs(second.atRouteM - centreM),
    )
    .at(0);
}
