import { UserFacingError } from '../../model/UserFacingError';
import { MAX_XML_DEPTH } from '../limits';

const CHUNK_LENGTH = 8192;
const SLASH = 0x2f;
const EXCLAMATION_MARK = 0x21;
const QUESTION_MARK = 0x3f;
const START_TAG = /<([^\s<>/"'=]+)(?=[\s/>])[^<>"']*(?:(?:"[^"<]*"|'[^'<]*')[^<>"']*)*>/y;
/** Markup whose content holds no tags, as pairs of opening and closing text. */
const OPAQUE_SECTIONS = [
  ['<![CDATA[', ']]>'],
  ['<!--', '-->'],
  ['<?', '?>'],
] as const;

/** Local element names. What is not selected never reaches the parser, which is the slow part. */
export interface XmlSelection {
  /** The elements to cut out. */
  readonly itemName: string;
  /** The children of an item to keep. */
  readonly childNames: readonly string[];
  /** Descendants of those children to leave out, because they can be very long. */
  readonly omittedNames: readonly string[];
}

/**
 * Cuts a document into fragments of whole items, because fast-xml-parser cannot pause. It also
 * checks that tags nest, since the parser accepts truncated files and its validator refuses the
 * bare `&` that real lists contain.
 */
export class XmlSplitter {
  index = 0;
  /** Local names of the elements seen outside items. */
  readonly outerNames = new Set<string>();

  private readonly openTags: string[] = [];
  private fragment = '';
  /** What is kept of the open item, up to `copyIndex`. */
  private itemText = '';
  private copyIndex = 0;
  /** Depth of the open item and of the open omitted element, or 0. */
  private itemDepth = 0;
  private omittedDepth = 0;

  constructor(
    private readonly text: string,
    private readonly selection: XmlSelection,
  ) {}

  /** Advances by about `CHUNK_LENGTH` characters and returns the items that ended on the way. */
  readFragment(): string {
    const { text } = this;
    const endIndex = Math.min(this.index + CHUNK_LENGTH, text.length);
    this.fragment = '';
    while (this.index < endIndex) {
      const tagIndex = text.indexOf('<', this.index);
      if (tagIndex === -1) this.index = text.length;
      else this.readMarkup(tagIndex);
    }
    if (this.index === text.length && this.openTags.length > 0) throw createTruncationError();
    return this.fragment;
  }

  private readMarkup(tagIndex: number): void {
    const marker = this.text.charCodeAt(tagIndex + 1);
    if (marker === SLASH) this.readEndTag(tagIndex);
    else if (marker === EXCLAMATION_MARK || marker === QUESTION_MARK) this.skipSection(tagIndex);
    else this.readStartTag(tagIndex);
  }

  private readStartTag(tagIndex: number): void {
    START_TAG.lastIndex = tagIndex;
    const tagName = START_TAG.exec(this.text)?.[1];
    if (tagName === undefined) throw this.createSyntaxError(tagIndex, 'a “<” starts no valid tag');
    this.index = START_TAG.lastIndex;

    const depth = this.openTags.push(tagName);
    if (depth > MAX_XML_DEPTH) {
      throw new UserFacingError(
        `This file nests its elements deeper than the limit of ${MAX_XML_DEPTH} levels.`,
      );
    }
    if (this.omittedDepth === 0) this.openElement(getLocalName(tagName), depth, tagIndex);
    if (this.text.charCodeAt(this.index - 2) === SLASH) this.closeElement(this.index);
  }

  private openElement(localName: string, depth: number, tagIndex: number): void {
    const { itemName, childNames, omittedNames } = this.selection;
    if (this.itemDepth === 0) {
      this.outerNames.add(localName);
      if (localName !== itemName) return;
      this.itemDepth = depth;
      this.itemText = this.text.slice(tagIndex, this.index);
    } else if (depth === this.itemDepth + 1) {
      if (childNames.includes(localName)) this.copyIndex = tagIndex;
      else this.omittedDepth = depth;
    } else if (omittedNames.includes(localName)) {
      this.omittedDepth = depth;
      this.itemText += this.text.slice(this.copyIndex, tagIndex);
    }
  }

  private readEndTag(tagIndex: number): void {
    this.skipPast('>', tagIndex);
    const tagName = this.text.slice(tagIndex + 2, this.index - 1);
    const openTag = this.openTags[this.openTags.length - 1];
    if (tagName !== openTag && tagName.trimEnd() !== openTag) {
      const cause = openTag ? `<${openTag}> is not closed` : 'an end tag has no start tag';
      throw this.createSyntaxError(tagIndex, cause);
    }
    this.closeElement(tagIndex);
  }

  private closeElement(endTagIndex: number): void {
    const depth = this.openTags.length;
    this.openTags.pop();
    if (depth === this.omittedDepth) {
      this.omittedDepth = 0;
      this.copyIndex = this.index;
    } else if (depth === this.itemDepth) {
      this.itemDepth = 0;
      this.fragment += this.itemText + this.text.slice(endTagIndex, this.index);
    } else if (this.itemDepth > 0 && depth === this.itemDepth + 1) {
      this.itemText += this.text.slice(this.copyIndex, this.index);
    }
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
        'This file defines its own XML entities, which aren’t allowed. Export it again without them.',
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

function getLocalName(tagName: string): string {
  const colonIndex = tagName.indexOf(':');
  return colonIndex === -1 ? tagName : tagName.slice(colonIndex + 1);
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
