const FALLBACK_TITLE = 'Roadcue points';
/** Keeps the name under the 255 bytes that file systems allow, in any script. */
const MAX_TITLE_LENGTH = 50;
/** Control characters, and those that a file system or a file URI gives a meaning. */
const RESERVED_CHARACTERS = /[^ -~\u00a0-\uffff]|[\\/:*?"<>|[\]{}^`%#]/g;
const LEADING_DOTS = /^[.\s]+/;

/** "Speed cameras 2027-01-11.kml". Letters of any script stay; the name is never a path. */
export function createExportFileName(title: string, extension: string, epochMs: number): string {
  const words = title
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(LEADING_DOTS, '');
  const safeTitle = Array.from(words).slice(0, MAX_TITLE_LENGTH).join('').trim() || FALLBACK_TITLE;
  return `${safeTitle} ${formatLocalDate(new Date(epochMs))}.${extension}`;
}

function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}
