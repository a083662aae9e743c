import { parseArgs } from 'node:util';
import { MAX_LATITUDE_DEG, MAX_LONGITUDE_DEG } from '../../../src/domain/formats/coordinateRanges';
import {
  findFormatByExtension,
  FORMAT_CHOICES,
  type FileFormat,
} from '../../../src/domain/formats/fileFormats';
import type { ColumnMapping, ReadOptions } from '../../../src/domain/formats/types';
import type { Coordinates } from '../../../src/domain/geo/coordinates';
import { UserFacingError } from '../../../src/domain/model/UserFacingError';
import { parseDecimal } from '../../../src/domain/text/parseDecimal';

const USAGE =
  'Usage: npm run -s inspect -- FILE [--format F] [--encoding E] [--columns LON,LAT[,NAME]] ' +
  '[--swap] [--query EXPRESSION] [--fix LAT,LON] [--export kml|native]';

const OPTIONS = {
  format: { type: 'string' },
  encoding: { type: 'string' },
  columns: { type: 'string' },
  swap: { type: 'boolean' },
  query: { type: 'string' },
  fix: { type: 'string' },
  export: { type: 'string' },
} as const;

export interface InspectArguments {
  readonly filePath: string;
  readonly readOptions: ReadOptions;
  readonly query?: string;
  readonly position?: Coordinates;
  readonly exportFormat?: 'kml' | 'native';
}

export function parseInspectArguments(args: readonly string[]): InspectArguments {
  const { values, positionals } = parseArgs({
    args: attachNegativeValues(args),
    options: OPTIONS,
    allowPositionals: true,
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) throw new UserFacingError(USAGE);
  return {
    filePath,
    readOptions: {
      format: parseOptional(values.format, parseFormat),
      encoding: values.encoding,
      columns: parseOptional(values.columns, parseColumns),
      swapCoordinates: values.swap,
    },
    query: values.query,
    position: parseOptional(values.fix, parsePosition),
    exportFormat: parseOptional(values.export, parseExportFormat),
  };
}

/** `parseArgs` takes the value in `--fix -33.9,151.2` for an option, but accepts `--fix=-33.9,…`. */
function attachNegativeValues(args: readonly string[]): string[] {
  const isNegative = (index: number): boolean => index > 0 && /^-[\d.]/.test(args[index] ?? '');
  return args.flatMap((arg, index) => {
    if (isNegative(index)) return [];
    return isNegative(index + 1) ? `${arg}=${args[index + 1] ?? ''}` : arg;
  });
}

function parseOptional<TValue>(
  text: string | undefined,
  parseValue: (text: string) => TValue,
): TValue | undefined {
  return text === undefined ? undefined : parseValue(text);
}

/** Accepts a format or one of its extensions. */
function parseFormat(text: string): FileFormat {
  const formats = FORMAT_CHOICES.map(({ value }) => value);
  const format = formats.find((value) => value === text) ?? findFormatByExtension(text);
  if (format) return format;
  throw new UserFacingError(`--format must be one of ${formats.join(', ')}, not "${text}".`);
}

function parseColumns(text: string): ColumnMapping {
  const indexes = /^\d+,\d+(,\d+)?$/.test(text) ? text.split(',').map(Number) : [];
  const [lon, lat, name] = indexes;
  if (lon !== undefined && lat !== undefined && new Set(indexes).size === indexes.length) {
    return { lon, lat, name };
  }
  throw new UserFacingError(
    `--columns must be LON,LAT[,NAME] as different zero-based indexes, not "${text}".`,
  );
}

function parsePosition(text: string): Coordinates {
  const values = text.split(',').map(parseDecimal);
  const [lat = NaN, lon = NaN] = values;
  const isInRange = Math.abs(lat) <= MAX_LATITUDE_DEG && Math.abs(lon) <= MAX_LONGITUDE_DEG;
  if (values.length === 2 && isInRange) return { lat, lon };
  throw new UserFacingError(`--fix must be LAT,LON in degrees, not "${text}".`);
}

function parseExportFormat(text: string): 'kml' | 'native' {
  if (text === 'kml' || text === 'native') return text;
  throw new UserFacingError(`--export must be kml or native, not "${text}".`);
}
