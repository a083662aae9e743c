import type { Point } from '../../domain/model/point';

const PAGE_SIZE = 1024;

interface Page {
  readonly slots: (Point | undefined)[];
  pointCount: number;
}

/**
 * Keeps points in `sequence` order without sorting: each point has a fixed slot, so undoing a
 * delete restores its position in constant time. Slots are paged, and an empty page is released.
 */
export class PointSequence {
  private readonly pages = new Map<number, Page>();
  private cachedPoints: Point[] | undefined;

  add(points: readonly Point[]): void {
    for (const point of points) {
      const page = this.getOrCreatePage(point.sequence);
      page.slots[point.sequence % PAGE_SIZE] = point;
      page.pointCount++;
      this.cachedPoints = undefined;
    }
  }

  remove(points: readonly Point[]): void {
    for (const point of points) {
      const page = this.getOrCreatePage(point.sequence);
      page.slots[point.sequence % PAGE_SIZE] = undefined;
      page.pointCount--;
      if (page.pointCount === 0) this.pages.delete(getPageIndex(point.sequence));
      this.cachedPoints = undefined;
    }
  }

  get(sequence: number): Point | undefined {
    return this.pages.get(getPageIndex(sequence))?.slots[sequence % PAGE_SIZE];
  }

  /** Returns the same array until the next change; a returned array is never modified. */
  toArray(): readonly Point[] {
    this.cachedPoints ??= Array.from(this.pages)
      .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
      .flatMap(([, page]) => page.slots.filter((point) => point !== undefined));
    return this.cachedPoints;
  }

  private getOrCreatePage(sequence: number): Page {
    const pageIndex = getPageIndex(sequence);
    let page = this.pages.get(pageIndex);
    if (!page) {
      page = { slots: new Array<Point | undefined>(PAGE_SIZE).fill(undefined), pointCount: 0 };
      this.pages.set(pageIndex, page);
    }
    return page;
  }
}

function getPageIndex(sequence: number): number {
  return Math.floor(sequence / PAGE_SIZE);
}
