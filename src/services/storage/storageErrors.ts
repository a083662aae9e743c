/** A later release wrote the database. */
export class NewerSchemaError extends Error {
  override readonly name = 'NewerSchemaError';
}

/** SQLite returned a row that is not a valid record. */
export class InvalidRecordError extends Error {
  override readonly name = 'InvalidRecordError';
}

/** SQLITE_CORRUPT and SQLITE_NOTADB, by message or by result code, and a lost table. */
const CORRUPTION_MESSAGE_PATTERN =
  /disk image is malformed|malformed database schema|not a database|no such table|Error code (11|26)\b/;

/** True when the file's content is invalid. Any other failure, such as a full disk, may be transient. */
export function isCorruptionError(error: unknown): boolean {
  return error instanceof InvalidRecordError || CORRUPTION_MESSAGE_PATTERN.test(String(error));
}
