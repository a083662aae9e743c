import type { ParsedPoint, ReadOptions, ReadResult } from '../../domain/formats/types';
import type { PointAdjustments } from '../../domain/import/adjustPoint';
import type { ImportCounts, ImportMode } from '../../domain/import/importPlan';
import type { PlanResult } from '../../domain/import/planImport';
import type { ChangeSet } from '../../domain/model/changeSet';
import type { Region } from '../../domain/regions/region';

/** What the user has chosen in the preview. An absent choice takes its detected default. */
export interface ImportChoices extends Partial<PointAdjustments> {
  readonly readOptions: ReadOptions;
  readonly region?: Region;
  /** An existing category, or one to create. */
  readonly categoryName?: string;
  readonly mode?: ImportMode;
}

export interface ImportPreview extends PlanResult {
  readonly choices: ImportChoices;
  readonly result: ReadResult;
  /** The collected points of the whole file, whatever the region. */
  readonly filePoints: readonly ParsedPoint[];
  /** The number of the file's points in the chosen region. */
  readonly pointCount: number;
  /** The first points in the chosen region, as they would be imported. */
  readonly firstPoints: readonly ParsedPoint[];
  readonly countryNames: readonly string[];
  readonly adjustments: PointAdjustments;
  readonly hasDirections: boolean;
  /** True when truncation keeps the nearest points, false when it keeps the first. */
  readonly hasOrigin: boolean;
  /** The plan holds only for this library revision and this tier limit. */
  readonly revision: number;
  readonly pointLimit: number;
}

export interface ImportSummary {
  readonly counts: ImportCounts;
  readonly importedCount: number;
  readonly skippedCount: number;
  /** The tier limit at the time of the import. */
  readonly pointLimit: number;
  /** Absent for a native file. */
  readonly categoryName?: string;
  /** Absent when the library already matched the file. */
  readonly changeSet?: ChangeSet;
}

export interface FileDescription {
  readonly name: string;
  readonly sizeBytes?: number;
}

export interface ReadFailure {
  /** User-facing. */
  readonly message: string;
  /** True when the bytes were read, so that another format or encoding may succeed. */
  readonly canRetry: boolean;
}

export interface ImportState {
  /** `waiting`: stored points are loading. `reading`: the preview is being built or rebuilt. */
  readonly status: 'idle' | 'waiting' | 'reading' | 'ready' | 'importing' | 'done' | 'failed';
  readonly file?: FileDescription;
  readonly choices: ImportChoices;
  /** 0 to 1, while reading or importing. */
  readonly progress: number;
  /** Stays visible while it is being rebuilt. */
  readonly preview?: ImportPreview;
  readonly summary?: ImportSummary;
  readonly failure?: ReadFailure;
  /** True from "Open with Roadcue" until the Import screen has been opened for it. */
  readonly hasIncomingFile: boolean;
}

export const IDLE_STATE: ImportState = {
  status: 'idle',
  choices: { readOptions: {} },
  progress: 0,
  hasIncomingFile: false,
};
