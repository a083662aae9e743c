import { forEachBatch, scaleProgress, type Job } from '../jobs/job';
import { UNCATEGORISED, type Category } from '../model/category';
import type { Point } from '../model/point';
import { DIRECTION_TYPES, findSpeedLimitInName } from './pointFields';
import { escapeXml } from './xml/escapeXml';

const POINTS_PER_CHUNK = 500;
const GROUPING_SHARE = 0.05;
const HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2">
<Document>
<name>Roadcue points</name>
`;
const FOOTER = '</Document>\n</kml>\n';

/** Returns the KML text in chunks, with one Folder for each category that has points. */
export function* writeKml(
  points: readonly Point[],
  categories: readonly Category[],
): Job<string[]> {
  const pointsByCategoryId = yield* scaleProgress(groupByCategory(points), 0, GROUPING_SHARE);
  const nameById = new Map(categories.map(({ id, name }) => [id, name]));
  const chunks = [HEADER];
  let progress = GROUPING_SHARE;

  for (const [categoryId, categoryPoints] of pointsByCategoryId) {
    const folderName = nameById.get(categoryId) ?? UNCATEGORISED.name;
    chunks.push(`<Folder>\n<name>${escapeXml(folderName)}</name>\n`);
    const writing = forEachBatch(
      categoryPoints,
      (batch) => chunks.push(batch.map(formatPlacemark).join('')),
      POINTS_PER_CHUNK,
    );
    const share = ((1 - GROUPING_SHARE) * categoryPoints.length) / points.length;
    yield* scaleProgress(writing, progress, Math.min(1, progress + share));
    progress += share;
    chunks.push('</Folder>\n');
  }
  chunks.push(FOOTER);
  return chunks;
}

function* groupByCategory(points: readonly Point[]): Job<Map<string, Point[]>> {
  const pointsByCategoryId = new Map<string, Point[]>();
  yield* forEachBatch(points, (batch) => {
    for (const point of batch) {
      const group = pointsByCategoryId.get(point.categoryId);
      if (group) group.push(point);
      else pointsByCategoryId.set(point.categoryId, [point]);
    }
  });
  return pointsByCategoryId;
}

function formatPlacemark(point: Point): string {
  const description = point.note ? `<description>${escapeXml(point.note)}</description>` : '';
  const coordinates = `<coordinates>${point.lon},${point.lat}</coordinates>`;
  return `<Placemark><name>${escapeXml(point.name)}</name>${description}${formatExtendedData(point)}<Point>${coordinates}</Point></Placemark>\n`;
}

function formatExtendedData(point: Point): string {
  let fields = point.extra ? formatData('extra', escapeXml(point.extra)) : '';
  // An empty limit keeps the reader from restoring, out of an "@50" name, a limit that was removed.
  if (point.speedLimitKmh !== undefined || findSpeedLimitInName(point.name)) {
    fields += formatData('speed_limit_kmh', point.speedLimitKmh ?? '');
  }
  if (point.directionDeg !== undefined) {
    fields += formatData('direction_deg', point.directionDeg);
    if (point.isBidirectional) fields += formatData('direction_type', DIRECTION_TYPES.bothWays);
  }
  return fields === '' ? '' : `<ExtendedData>${fields}</ExtendedData>`;
}

function formatData(name: string, escapedValue: string | number): string {
  return `<Data name="${name}"><value>${escapedValue}</value></Data>`;
}
