import type { Job } from '../../jobs/job';
import type { PointCollector, PointEntry } from '../PointCollector';
import type { ReaderResult } from '../types';
import { readXmlItems } from './readXmlItems';
import { getChildText, type XmlElement } from './xmlElements';

const WAYPOINTS = {
  itemName: 'wpt',
  parentNameByFieldName: new Map([
    ['name', 'wpt'],
    ['desc', 'wpt'],
    ['cmt', 'wpt'],
  ]),
};

export function* readGpx(text: string, collector: PointCollector): Job<ReaderResult> {
  let row = 0;
  const outerNames = yield* readXmlItems(text, WAYPOINTS, (waypoints) => {
    for (const waypoint of waypoints) collector.addEntry(++row, convertWaypoint(waypoint), 'gpx');
    collector.flushBatch();
  });

  if (row > 0) return { emptyReason: 'No waypoint in this file has valid coordinates.' };
  if (outerNames.has('rte') || outerNames.has('trk')) {
    return {
      emptyReason:
        'This GPX file holds a route or a track, but no waypoints. Only waypoints can be imported.',
    };
  }
  return { emptyReason: 'This GPX file holds no waypoints.' };
}

function convertWaypoint(waypoint: XmlElement): PointEntry {
  const description = getChildText(waypoint, 'desc');
  const comment = getChildText(waypoint, 'cmt');
  const note = description || comment;
  return {
    lon: waypoint.attributes?.lon ?? '',
    lat: waypoint.attributes?.lat ?? '',
    name: getChildText(waypoint, 'name'),
    note,
    extra: comment === note ? '' : comment,
  };
}
