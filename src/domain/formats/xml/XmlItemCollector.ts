import type { XmlTagHandler } from './XmlScanner';

/** Nested tags, CDATA, entities, and line breaks that XML normalises. */
const MARKUP = /[<&\r]/;

/** Local element names. What is not selected never reaches the parser, which is the slow part. */
export interface XmlSelection {
  /** The repeated element, such as `wpt`. */
  readonly itemName: string;
  /**
   * The elements to read within an item, each with the name that its parent must have. Whatever
   * their depth, they are delivered as children of the item.
   */
  readonly parentNameByFieldName: ReadonlyMap<string, string>;
}

export interface RawXmlItem {
  /** The item, with the fields that need parsing as its only children. */
  xml: string;
  /** The other fields, by tag name: direct children that hold text without markup. */
  readonly plainTexts: Map<string, string>;
}

/** Cuts the items out of a document as `XmlScanner` passes them, since the parser cannot pause. */
export class XmlItemCollector implements XmlTagHandler {
  /** Local names of the items and of the elements outside them. */
  readonly outerNames = new Set<string>();
  /** The complete items; the caller removes those that it has read. */
  readonly items: RawXmlItem[] = [];

  private readonly localNameByDepth = [''];
  private item: RawXmlItem | undefined;
  private itemDepth = 0;
  private field: { depth: number; startIndex: number; contentIndex: number } | undefined;

  constructor(
    private readonly text: string,
    private readonly selection: XmlSelection,
  ) {}

  openElement(tagName: string, depth: number, startIndex: number, endIndex: number): void {
    if (this.field) return;
    const localName = tagName.includes(':') ? tagName.slice(tagName.indexOf(':') + 1) : tagName;
    this.localNameByDepth[depth] = localName;
    if (this.item) {
      const parentName = this.selection.parentNameByFieldName.get(localName);
      if (parentName !== this.localNameByDepth[depth - 1]) return;
      this.field = { depth, startIndex, contentIndex: endIndex };
      return;
    }
    this.outerNames.add(localName);
    if (localName === this.selection.itemName) {
      this.item = { xml: this.text.slice(startIndex, endIndex), plainTexts: new Map() };
      this.itemDepth = depth;
    }
  }

  closeElement(tagName: string, depth: number, startIndex: number, endIndex: number): void {
    const { text, item, field } = this;
    if (!item) return;
    if (depth === field?.depth) {
      const content = text.slice(field.contentIndex, startIndex);
      const isPlainText = depth === this.itemDepth + 1 && !MARKUP.test(content);
      if (isPlainText) item.plainTexts.set(tagName, content);
      else item.xml += text.slice(field.startIndex, endIndex);
      this.field = undefined;
    } else if (depth === this.itemDepth) {
      item.xml += text.slice(startIndex, endIndex);
      this.items.push(item);
      this.item = undefined;
    }
  }
}
