import type { Point } from '../../domain/model/point';

const PAGE_SIZE = 1024;

interface Page {
  readonly firstSequence: number;
  readonly slots: (Point | undefined)[];
  /** The occupied slots; undefined after a change. */
  points: readonly Point[] | undefined;
}

/**
 * Keeps points in `sequence` order without sorting: each point has a fixed slot, so undoing a
 * delete restores its position in constant time. Slots are paged, so that `toArray` scans only the
 * pages that have changed.
 */
export class PointSequence {
  private readonly pages = new Map<number, Page>();
  /** Consecutive points of a change nearly always share a page, which avoids the lookup. */
  private lastPage: Page | undefined;
  private cachedPoints: Point[] | undefined;

  add(points: readonly Point[]): void {
    for (const point of points) this.setSlot(point.sequence, point);
  }

  remove(points: readonly Point[]): void {
    for (const point of points) this.setSlot(point.sequence, undefined);
  }

  get(sequence: number): Point | undefined {
    const slotIndex = sequence % PAGE_SIZE;
    return this.findPage(sequence - slotIndex)?.slots[slotIndex];
  }

  /** Returns the same array until the next change; a returned array is never modified. */
  toArray(): readonly Point[] {
    this.cachedPoints ??= ([] as Point[]).concat(...this.compactPages());
    return this.cachedPoints;
  }

  /** Releases the empty pages, and returns the points of each page in order. */
  private compactPages(): (readonly Point[])[] {
    this.lastPage = undefined;
    return Array.from(this.pages.values())
      .sort((first, second) => first.firstSequence - second.firstSequence)
      .map((page) => {
        page.points ??= page.slots.filter((point) => point !== undefined);
        if (page.points.length === 0) this.pages.delete(page.firstSequence);
        return page.points;
      });
  }

  private setSlot(sequence: number, point: Point | undefined): void {
    const slotIndex = sequence % PAGE_SIZE;
    const page = this.findPage(sequence - slotIndex) ?? this.addPage(sequence - slotIndex);
    page.slots[slotIndex] = point;
    page.points = undefined;
    this.cachedPoints = undefined;
  }

  private findPage(firstSequence: number): Page | undefined {
    if (this.lastPage?.firstSequence !== firstSequence) {
      this.lastPage = this.pages.get(firstSequence);
    }
    return this.lastPage;
  }

  private addPage(firstSequence: number): Page {
    const slots = new Array<Point | undefined>(PAGE_SIZE).fill(undefined);
    const page = { firstSequence, slots, points: undefined };
    this.pages.set(firstSequence, page);
    return page;
  }
}
