import { XMLParser } from 'fast-xml-parser';
import type { Job } from '../../jobs/job';
import { UserFacingError } from '../../model/UserFacingError';
import { XmlItemCollector, type RawXmlItem, type XmlSelection } from './XmlItemCollector';
import { XmlScanner } from './XmlScanner';

const CHUNK_LENGTH = 8192;
const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';

/** fast-xml-parser's ordered form: `{ [tagName]: children, ':@': attributes }` or a text node. */
type XmlNode = Readonly<Record<string, unknown>>;

export interface XmlElement {
  /** The namespace prefix with its colon, or the empty string. */
  readonly prefix: string;
  readonly attributes?: Readonly<Record<string, string | undefined>>;
  readonly children: readonly XmlNode[];
  plainTexts?: RawXmlItem['plainTexts'];
}

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  // A name such as "01" stays text, and spaces next to a CDATA section are kept.
  parseTagValue: false,
  trimValues: false,
  // Also enables numeric character references such as `&#252;`.
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- `entityDecoder` needs a further package.
  htmlEntities: true,
  jPath: false,
});

/**
 * Calls `onItems` with the selected elements in document order, a few at a time. Returns the local
 * names of the elements outside them.
 */
export function* readXmlItems(
  text: string,
  selection: XmlSelection,
  onItems: (items: XmlElement[]) => void,
): Job<ReadonlySet<string>> {
  const collector = new XmlItemCollector(text, selection);
  const scanner = new XmlScanner(text, collector);
  while (scanner.index < text.length) {
    scanner.scanText(CHUNK_LENGTH);
    const items = collector.items.splice(0);
    if (items.length > 0) onItems(parseItems(items, selection.itemName));
    yield scanner.index / text.length;
  }
  return collector.outerNames;
}

function parseItems(items: readonly RawXmlItem[], itemName: string): XmlElement[] {
  try {
    const nodes = parser.parse(items.map(({ xml }) => xml).join('')) as XmlNode[];
    return nodes.map((node, index) => {
      const tagName = getTagName(node);
      const element = createElement(node, tagName, tagName.slice(0, -itemName.length));
      element.plainTexts = items[index]?.plainTexts;
      return element;
    });
  } catch {
    throw new UserFacingError(`This file is damaged: a <${itemName}> holds invalid XML.`);
  }
}

function getTagName(node: XmlNode): string {
  for (const key in node) if (key !== ATTRIBUTES_KEY) return key;
  return TEXT_KEY;
}

function createElement(node: XmlNode, tagName: string, prefix: string): XmlElement {
  const attributes = node[ATTRIBUTES_KEY] as XmlElement['attributes'];
  return { prefix, attributes, children: node[tagName] as XmlNode[] };
}

/** Matches only the parent's own prefix, so that a foreign `<x:name>` is not taken for `<name>`. */
export function findChildren(parent: XmlElement, localName: string): XmlElement[] {
  const tagName = parent.prefix + localName;
  const elements: XmlElement[] = [];
  for (const node of parent.children) {
    if (node[tagName] !== undefined) elements.push(createElement(node, tagName, parent.prefix));
  }
  return elements;
}

/** Returns the trimmed text of the first such child, or the empty string. */
export function getChildText(parent: XmlElement, localName: string): string {
  const tagName = parent.prefix + localName;
  const plainText = parent.plainTexts?.get(tagName);
  if (plainText !== undefined) return plainText.trim();
  for (const node of parent.children) {
    const children = node[tagName];
    if (children !== undefined) return joinText(children as XmlNode[]).trim();
  }
  return '';
}

/** Includes the text of nested elements, which unescaped HTML in a description produces. */
export function getText(element: XmlElement): string {
  return joinText(element.children).trim();
}

function joinText(nodes: readonly XmlNode[]): string {
  let text = '';
  for (const node of nodes) {
    const value = node[TEXT_KEY];
    text += typeof value === 'string' ? value : joinText(node[getTagName(node)] as XmlNode[]);
  }
  return text;
}
