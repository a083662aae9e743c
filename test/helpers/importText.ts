import type { Point } from '../../src/domain/model/point';
import { createExportFile, type ExportFormat } from '../../src/services/export/createExportFile';
import type { ImportChoices, ImportPreview } from '../../src/services/import/importState';
import { flushPromises, type TestContext } from './startServices';

/** Pipe-delimited rows, about 700 m apart: row `index` is "Camera `index`". */
export function createListText(rowCount: number, firstIndex = 0): string {
  return Array.from({ length: rowCount }, (_, offset) => {
    const index = firstIndex + offset;
    return `${(index % 1000) / 100}|${45 + Math.floor(index / 1000) / 100}|Camera ${index}`;
  }).join('\n');
}

/** Opens a file in the importer, without any screen, and applies `choices`. */
export async function openText(
  { services: { importer }, standIns }: TestContext,
  name: string,
  content: string | Uint8Array,
  choices?: Partial<ImportChoices>,
): Promise<void> {
  standIns.files.setNextPick(name, content);
  await importer.pickFile();
  if (choices) importer.updateChoices(choices);
  await flushPromises();
}

export async function importText(...parameters: Parameters<typeof openText>): Promise<void> {
  await openText(...parameters);
  await parameters[0].services.importer.confirm();
}

export function getPreview({ services }: TestContext): ImportPreview {
  const { status, preview, failure } = services.importer.getState();
  if (status === 'ready' && preview) return preview;
  throw new Error(`Expected a preview: status=${status}, failure=${failure?.message ?? 'none'}`);
}

export function getPointByName({ services }: TestContext, name: string): Point {
  const point = services.library.getPoints().find((candidate) => candidate.name === name);
  if (!point) throw new Error(`Expected a point: name=${name}`);
  return point;
}

/** The text of an export of the whole library. */
export async function exportText({ services }: TestContext, format: ExportFormat): Promise<string> {
  const file = await createExportFile(services, format, { kind: 'all' });
  return file?.textChunks.join('') ?? '';
}
