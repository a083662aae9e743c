import { UserFacingError } from '../../model/UserFacingError';
import { MAX_XML_DEPTH } from '../limits';

const START_TAG = /<([^\s<>/"'=]+)(?=[\s/>])[^<>"']*(?:(?:"[^"<]*"|'[^'<]*')[^<>"']*)*>/y;
/** Markup whose content holds no tags, as pairs of opening and closing text. */
const OPAQUE_SECTIONS = [
  ['<![CDATA[', ']]>'],
  ['<!--', '-->'],
  ['<?', '?>'],
] as const;

/** A tag spans `startIndex` to `endIndex`. The root has depth 1. */
export interface XmlTagHandler {
  openElement(tagName: string, depth: number, startIndex: number, endIndex: number): void;
  /** The end tag of an empty element such as `<a/>` has length 0. */
  closeElement(tagName: string, depth: number, startIndex: number, endIndex: number): void;
}

/**
 * Finds the tags of a document and checks that they nest. fast-xml-parser accepts a truncated
 * file, and its validator cannot pause and refuses the bare `&` that real lists contain.
 */
export class XmlScanner {
  index = 0;
  private readonly openTags: string[] = [];

  constructor(
    private readonly text: string,
    private readonly handler: XmlTagHandler,
  ) {}

  /** Advances by about `length` characters. */
  scanText(length: number): void {
    const { text } = this;
    const endIndex = Math.min(this.index + length, text.length);
    while (this.index < endIndex) {
      const tagIndex = text.indexOf('<', this.index);
      const marker = text[tagIndex + 1];
      if (tagIndex === -1) this.index = text.length;
      else if (marker === '/') this.readEndTag(tagIndex);
      else if (marker === '!' || marker === '?') this.skipSection(tagIndex);
      else this.readStartTag(tagIndex);
    }
    if (this.index === text.length && this.openTags.length > 0) throw createTruncationError();
  }

  private readStartTag(tagIndex: number): void {
    START_TAG.lastIndex = tagIndex;
    const tagName = START_TAG.exec(this.text)?.[1];
    if (tagName === undefined) throw this.createSyntaxError(tagIndex, 'a “<” starts no valid tag');
    const depth = this.openTags.length + 1;
    if (depth > MAX_XML_DEPTH) {
      throw new UserFacingError(
        `This file nests its elements deeper than the limit of ${MAX_XML_DEPTH} levels.`,
      );
    }
    const endIndex = START_TAG.lastIndex;
    this.index = endIndex;
    this.handler.openElement(tagName, depth, tagIndex, endIndex);
    const isEmpty = this.text[endIndex - 2] === '/';
    if (isEmpty) this.handler.closeElement(tagName, depth, endIndex, endIndex);
    else this.openTags.push(tagName);
  }

  private readEndTag(tagIndex: number): void {
    this.skipPast('>', tagIndex);
    const tagName = this.text.slice(tagIndex + 2, this.index - 1);
    const openTag = this.openTags.pop();
    if (openTag === undefined) {
      throw this.createSyntaxError(tagIndex, 'an end tag has no start tag');
    }
    if (tagName !== openTag && tagName.trimEnd() !== openTag) {
      throw this.createSyntaxError(tagIndex, `<${openTag}> is not closed`);
    }
    this.handler.closeElement(openTag, this.openTags.length + 1, tagIndex, this.index);
  }

  private skipSection(tagIndex: number): void {
    const { text } = this;
    for (const [opening, closing] of OPAQUE_SECTIONS) {
      if (!text.startsWith(opening, tagIndex)) continue;
      this.skipPast(closing, tagIndex + opening.length);
      return;
    }
    if (text.startsWith('<!ENTITY', tagIndex)) {
      throw new UserFacingError(
        'This file defines its own XML entities, which are not allowed. Export it again without them.',
      );
    }
    if (this.openTags.length > 0) throw this.createSyntaxError(tagIndex, 'a “<!” is misplaced');
    // A DOCTYPE may contain further declarations, so the search resumes inside it.
    this.index = tagIndex + 2;
  }

  private skipPast(closing: string, fromIndex: number): void {
    const closingIndex = this.text.indexOf(closing, fromIndex);
    if (closingIndex === -1) throw createTruncationError();
    this.index = closingIndex + closing.length;
  }

  private createSyntaxError(tagIndex: number, cause: string): UserFacingError {
    if (!this.text.includes('>', tagIndex)) return createTruncationError();
    const lineNumber = countLines(this.text, tagIndex);
    return new UserFacingError(`This file is damaged at line ${lineNumber}: ${cause}.`);
  }
}

function countLines(text: string, endIndex: number): number {
  let lineCount = 1;
  let index = text.indexOf('\n');
  for (; index !== -1 && index < endIndex; index = text.indexOf('\n', index + 1)) lineCount++;
  return lineCount;
}

function createTruncationError(): UserFacingError {
  return new UserFacingError('This file is cut off before its end. Download it again.');
}
