import type { Coordinates } from '../geo/coordinates';

export const POINT_SOURCES = ['rupi', 'gpx', 'ov2', 'kml', 'txt', 'manual'] as const;
export type PointSource = (typeof POINT_SOURCES)[number];

export const MAX_NAME_LENGTH = 120;
/** Files use values below the minimum as placeholders for "no limit". */
export const SPEED_LIMIT_RANGE_KMH = { min: 10, max: 300 } as const;

/** What a file or a form says about a point, before the library assigns it an identity. */
export interface PointContent extends Coordinates {
  readonly name: string;
  readonly note?: string;
  readonly extra?: string;
  /** Fractional for a limit that is posted in mph. */
  readonly speedLimitKmh?: number;
  /** Direction of the traffic that the point applies to, 0 to <360. Absent means any direction. */
  readonly directionDeg?: number;
  /** True when the point also applies to traffic opposite to `directionDeg`. */
  readonly isBidirectional?: boolean;
}

/** The fields that an update of a list would overwrite, or needs in order to recognise a point. */
export const LIST_FIELDS = [
  'categoryId',
  'lat',
  'lon',
  'name',
  'speedLimitKmh',
  'directionDeg',
  'isBidirectional',
] as const;

/** The imported value of each field that the user has edited; null where the list gave none. */
export type ListValues = {
  readonly [TField in (typeof LIST_FIELDS)[number]]?: undefined extends Point[TField]
    ? NonNullable<Point[TField]> | null
    : Point[TField];
};

/** Immutable: an edit replaces the record, so undo entries can hold references. */
export interface Point extends PointContent {
  readonly id: string;
  /** Unique non-negative integer that defines the insertion order. */
  readonly sequence: number;
  readonly categoryId: string;
  readonly enabled: boolean;
  readonly source: PointSource;
  readonly createdAt: number;
  readonly updatedAt: number;
  /** Absent for a hand-made point and for an unedited one. */
  readonly listValues?: ListValues;
}

/** The fields of a point that a form or a bulk action may change. */
export type PointChanges = Partial<PointContent & Pick<Point, 'categoryId' | 'enabled'>>;
