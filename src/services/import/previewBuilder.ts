import type { PointFile, ReadOptions } from '../../domain/formats/types';
import type { Coordinates } from '../../domain/geo/coordinates';
import { adjustPoint } from '../../domain/import/adjustPoint';
import { locateList } from '../../domain/import/listLocation';
import { planImport } from '../../domain/import/planImport';
import { filterScan, isScanComplete, scanFile, type FileScan } from '../../domain/import/scanFile';
import { scaleProgress, type Job } from '../../domain/jobs/job';
import { loadRegions, type Region } from '../../domain/regions/region';
import type { CoreServices } from '../coreServices';
import type { ImportChoices, ImportPreview } from './importState';

/** The share of the progress bar that reading takes; planning takes the rest. */
const READ_PROGRESS_SHARE = 0.8;

export type PreviewBuilder = (choices: ImportChoices) => Job<ImportPreview>;

interface CachedScan {
  readonly scan: FileScan;
  readonly readOptions: ReadOptions;
  readonly region?: Region;
  readonly origin?: Coordinates;
}

/** Returns a builder for one file. It reads the file again only when a choice requires it. */
export async function loadPreviewBuilder(
  { library, settings, drive, adapters, categoryEditor }: CoreServices,
  file: PointFile,
): Promise<PreviewBuilder> {
  const [{ readPointFile }, regions] = await Promise.all([
    import('../../domain/formats/readPointFile'),
    loadRegions(),
  ]);
  const factory = { createId: adapters.ids.createId, buildCategory: categoryEditor.buildCategory };
  const cache = new Map<'file' | 'region', CachedScan>();
  /** The first fix stays the origin, so that the preview does not change while driving. */
  let origin: Coordinates | undefined;

  function* getScan(readOptions: ReadOptions, region?: Region): Job<FileScan> {
    const slot = region ? 'region' : 'file';
    const cached = cache.get(slot);
    const isSameInput = cached?.readOptions === readOptions && cached.region === region;
    if (isSameInput && (cached.origin === origin || isScanComplete(cached.scan)))
      return cached.scan;

    const fileScan = region && (yield* getScan(readOptions));
    const scan =
      fileScan && isScanComplete(fileScan)
        ? yield* filterScan(fileScan, region)
        : yield* scanFile((onPoints) => readPointFile(file, readOptions, onPoints), {
            region,
            origin,
          });
    cache.set(slot, { scan, readOptions, region, origin });
    return scan;
  }

  return function* buildPreview(choices) {
    const { readOptions, region, categoryName, mode } = choices;
    origin ??= drive.getState().fix;
    const scan = yield* scaleProgress(getScan(readOptions, region), 0, READ_PROGRESS_SHARE);
    const { points: filePoints, result } = yield* getScan(readOptions);

    const location = locateList(filePoints, regions, settings.getState().units);
    const speedUnits = choices.speedUnits ?? location.speedUnits;
    const adjustments = {
      speedUnits: result.hasUnitlessLimits ? speedUnits : 'metric',
      reverseDirections: !result.library && (choices.reverseDirections ?? false),
    };
    yield READ_PROGRESS_SHARE;

    const { revision, categories } = library.getState();
    const pointLimit = library.getPointLimit();
    const snapshot = { points: library.getPoints(), categories, pointLimit };
    const request = { scan, library: snapshot, adjustments, region, origin, categoryName, mode };
    const planJob = planImport({ ...request, fileName: file.name }, factory);
    return {
      ...(yield* scaleProgress(planJob, READ_PROGRESS_SHARE, 1)),
      choices,
      result,
      filePoints,
      adjustments,
      revision,
      pointLimit,
      pointCount: scan.pointCount,
      firstPoints: scan.firstPoints.map((point) => adjustPoint(point, adjustments)),
      countryNames: location.countryNames,
      hasDirections: filePoints.some((point) => point.directionDeg !== undefined),
      hasOrigin: origin !== undefined,
    };
  };
}
