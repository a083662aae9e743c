import { computeCircleBounds, isInBounds, type Bounds } from './bounds';
import { computeDistanceM, type Coordinates } from './coordinates';

const CELL_SIZE_DEG = 0.05;
const CELLS_PER_DEGREE = 1 / CELL_SIZE_DEG;
/** Includes a last column that holds only longitude 180. */
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE + 1;

/** The queries of a `SpatialGrid`, without its mutations. */
export type SpatialIndex<TItem extends Coordinates> = Omit<SpatialGrid<TItem>, 'add' | 'remove'>;

/** Buckets items into 0.05° cells. Items are compared by reference and must not move. */
export class SpatialGrid<TItem extends Coordinates> {
  private readonly cells = new Map<number, TItem[]>();

  add(items: readonly TItem[]): void {
    const { cells } = this;
    for (const item of items) {
      const key = getCellKey(item);
      const cell = cells.get(key);
      if (cell) cell.push(item);
      else cells.set(key, [item]);
    }
  }

  /** Filters each affected cell once, so the cost stays linear when all items share one cell. */
  remove(items: readonly TItem[]): void {
    const removedItems = new Set(items);
    for (const key of new Set(items.map(getCellKey))) {
      const remainingItems = this.cells.get(key)?.filter((item) => !removedItems.has(item));
      if (remainingItems?.length) this.cells.set(key, remainingItems);
      else this.cells.delete(key);
    }
  }

  /** The non-empty cells that overlap `bounds`. Cells on an edge also hold items outside it. */
  findCells({ s, w, n, e }: Bounds): (readonly TItem[])[] {
    const firstRow = getRow(s);
    const lastRow = getRow(n);
    const firstColumn = getColumn(w);
    const unwrappedLastColumn = getColumn(e) + (w > e ? COLUMN_COUNT : 0);
    const columnCount = Math.min(unwrappedLastColumn - firstColumn + 1, COLUMN_COUNT);
    const foundCells: TItem[][] = [];

    // A large box has more cell positions than the grid has occupied cells: scan those instead.
    if ((lastRow - firstRow + 1) * columnCount > this.cells.size) {
      this.cells.forEach((cell, key) => {
        const row = (key / COLUMN_COUNT) | 0;
        const columnOffset = (key + COLUMN_COUNT - firstColumn) % COLUMN_COUNT;
        if (row >= firstRow && row <= lastRow && columnOffset < columnCount) foundCells.push(cell);
      });
      return foundCells;
    }

    for (let row = firstRow; row <= lastRow; row++) {
      for (let columnOffset = 0; columnOffset < columnCount; columnOffset++) {
        const column = (firstColumn + columnOffset) % COLUMN_COUNT;
        const cell = this.cells.get(row * COLUMN_COUNT + column);
        if (cell) foundCells.push(cell);
      }
    }
    return foundCells;
  }

  findInBounds(bounds: Bounds): TItem[] {
    const foundItems: TItem[] = [];
    for (const cell of this.findCells(bounds)) {
      for (const item of cell) {
        if (isInBounds(item, bounds)) foundItems.push(item);
      }
    }
    return foundItems;
  }

  /** The items at most `radiusM` from `center`, in no particular order. */
  findWithinRadius(center: Coordinates, radiusM: number): TItem[] {
    // The extra metre keeps rounding in the box from excluding an item exactly on the circle.
    const candidates = this.findInBounds(computeCircleBounds(center, radiusM + 1));
    return candidates.filter((item) => computeDistanceM(center, item) <= radiusM);
  }
}

// The operands are not negative, so `| 0` rounds down, without a native call for each point.
function getRow(lat: number): number {
  return ((lat + 90) * CELLS_PER_DEGREE) | 0;
}

function getColumn(lon: number): number {
  return ((lon + 180) * CELLS_PER_DEGREE) | 0;
}

function getCellKey({ lat, lon }: Coordinates): number {
  return getRow(lat) * COLUMN_COUNT + getColumn(lon);
}
