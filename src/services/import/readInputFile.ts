import { assertFileSize } from '../../domain/formats/limits';
import type { PointFile } from '../../domain/formats/types';
import type { InputFile } from '../../platform/FileAccess';

/** Reads `file` unless it exceeds the size limit, and deletes its temporary copy either way. */
export async function readInputFile(file: InputFile): Promise<PointFile> {
  try {
    assertFileSize(file.sizeBytes ?? 0);
    return { name: file.name, bytes: await file.readBytes() };
  } finally {
    file.dispose();
  }
}
