export type FileFormat = 'txt' | 'ov2' | 'rupi' | 'gpx' | 'kml' | 'zip' | 'native';

export const NATIVE_FILE_VERSION = 1;

export interface FormatChoice {
  readonly value: FileFormat;
  readonly label: string;
  /** Lower case, without the dot. */
  readonly extensions: readonly string[];
}

export const FORMAT_CHOICES: readonly FormatChoice[] = [
  { value: 'txt', label: 'Text (TXT, CSV, ASC)', extensions: ['txt', 'csv', 'asc', 'tsv'] },
  { value: 'gpx', label: 'GPX', extensions: ['gpx'] },
  { value: 'kml', label: 'KML', extensions: ['kml'] },
  { value: 'ov2', label: 'TomTom OV2', extensions: ['ov2'] },
  { value: 'rupi', label: 'Sygic RUPI', extensions: ['rupi'] },
  { value: 'zip', label: 'KMZ or ZIP', extensions: ['zip', 'kmz'] },
  { value: 'native', label: 'Roadcue file', extensions: ['json'] },
];

export function getFormatLabel(format: FileFormat): string {
  return FORMAT_CHOICES.find(({ value }) => value === format)?.label ?? format;
}

/** Accepts a file name or a bare extension, in any letter case. */
export function findFormatByExtension(fileName: string): FileFormat | undefined {
  const extension = fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase();
  return FORMAT_CHOICES.find(({ extensions }) => extensions.includes(extension))?.value;
}
