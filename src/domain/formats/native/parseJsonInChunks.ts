import type { Job } from '../../jobs/job';
import { UserFacingError } from '../../model/UserFacingError';
import { isRecord } from './fieldRules';

const CHUNK_LENGTH = 65_536;
const POINTS_START = /"points"\s*:\s*\[/;
const OBJECT_SEPARATOR = /\}\s*,(?=\s*\{)/g;

/**
 * Returns what `JSON.parse(text)` does, but parses the top-level `points` array in chunks.
 * A cut is found by pattern and proved by parsing: text that starts at an element and parses as
 * a list can only end at an element. Any layout of the JSON is therefore accepted.
 */
export function* parseJsonInChunks(text: string): Job<unknown> {
  const match = POINTS_START.exec(text);
  let startIndex = match ? match.index + match[0].length : 0;
  const head = match ? tryParseJson(`${text.slice(0, startIndex)}]}`) : undefined;
  if (!isRecord(head)) return parseJson(text);

  const points: unknown[] = [];
  let chunkLength = CHUNK_LENGTH;
  for (;;) {
    OBJECT_SEPARATOR.lastIndex = startIndex + chunkLength;
    if (!OBJECT_SEPARATOR.test(text)) break;
    const endIndex = OBJECT_SEPARATOR.lastIndex;
    const elements = tryParseJson(`[${text.slice(startIndex, endIndex - 1)}]`);
    if (Array.isArray(elements)) {
      for (const element of elements) points.push(element);
      startIndex = endIndex;
      chunkLength = CHUNK_LENGTH;
    } else {
      // Doubling keeps the total work linear when the file is malformed.
      chunkLength *= 2;
    }
    yield startIndex / text.length;
  }

  const tail = parseJson(`{"points":[${text.slice(startIndex)}`) as Record<string, unknown>;
  return { ...head, ...tail, points: points.concat(tail.points) };
}

function tryParseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseJson(text: string): unknown {
  const value = tryParseJson(text);
  if (value !== undefined) return value;
  throw new UserFacingError('This file is cut off or is not valid JSON. Export it again.');
}
