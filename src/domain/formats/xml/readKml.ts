import type { Job } from '../../jobs/job';
import { isValidPosition } from '../coordinateRanges';
import type { PointCollector } from '../PointCollector';
import type { ReaderResult } from '../types';
import { createExtendedDataReader } from './readExtendedData';
import { readXmlItems } from './readXmlItems';
import { findChildren, getChildText, getText, type XmlElement } from './xmlElements';

const PLACEMARKS = {
  itemName: 'Placemark',
  parentNameByFieldName: new Map([
    ['name', 'Placemark'],
    ['description', 'Placemark'],
    ['Data', 'ExtendedData'],
    ['SimpleData', 'SchemaData'],
    ['coordinates', 'Point'],
  ]),
};

interface Position {
  readonly lon: string;
  readonly lat: string;
}

export function* readKml(text: string, collector: PointCollector): Job<ReaderResult> {
  const readExtendedData = createExtendedDataReader();
  let row = 0;

  const readPlacemark = (placemark: XmlElement): void => {
    row++;
    const position = selectPosition(findChildren(placemark, 'coordinates').map(readPosition));
    if (!position) {
      collector.skipRow(row, 'placemark without a point');
      return;
    }
    const { extra, speedLimit, direction } = readExtendedData(placemark);
    const { lon, lat } = position;
    const name = getChildText(placemark, 'name');
    const note = getChildText(placemark, 'description');
    collector.addEntry(row, { lon, lat, name, note, extra, speedLimit, direction }, 'kml');
  };

  const outerNames = yield* readXmlItems(text, PLACEMARKS, (placemarks) => {
    placemarks.forEach(readPlacemark);
    collector.flushBatch();
  });
  return { emptyReason: describeEmptyFile(outerNames) };
}

/** Returns the first valid position, or else the first, so that its fault is reported. */
function selectPosition(positions: readonly Position[]): Position | undefined {
  if (positions.length <= 1) return positions[0];
  return positions.find(({ lon, lat }) => isValidPosition(lon, lat)) ?? positions[0];
}

/** Reads the first `lon,lat[,altitude]` tuple. */
function readPosition(coordinates: XmlElement): Position {
  const text = getText(coordinates);
  const parts = selectFirstTuple(text).split(',');
  // More than three values are decimal commas: `11,5,48,1` is not longitude 11, latitude 5.
  if (parts.length > 3 && !text.includes('.')) {
    return { lon: parts.slice(0, 2).join(','), lat: parts.slice(2, 4).join(',') };
  }
  return { lon: parts[0] ?? '', lat: parts[1] ?? '' };
}

/** White space separates tuples, but real files also put it around the commas within one. */
function selectFirstTuple(text: string): string {
  if (!/\s/.test(text)) return text;
  const values = text.split(',').map((value) => value.trim());
  return values.join(',').split(/\s/)[0] ?? '';
}

function describeEmptyFile(outerNames: ReadonlySet<string>): string {
  if (outerNames.has('NetworkLink')) {
    return 'This file only links to a map on the internet. Export that map again with its data, not as a network link.';
  }
  return outerNames.has('Placemark')
    ? 'No placemark in this file is a point with valid coordinates. Lines, areas and addresses cannot be imported.'
    : 'This KML file holds no placemarks.';
}
