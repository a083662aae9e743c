import { XMLParser } from 'fast-xml-parser';
import type { Job } from '../../jobs/job';
import { UserFacingError } from '../../model/UserFacingError';
import { XmlSplitter, type XmlSelection } from './XmlSplitter';

const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';

/** fast-xml-parser's ordered form: `{ [tagName]: children, ':@': attributes }` or a text node. */
type XmlNode = Readonly<Record<string, unknown>>;

export interface XmlElement {
  /** The namespace prefix with its colon, or the empty string. */
  readonly prefix: string;
  readonly attributes?: Readonly<Record<string, string | undefined>>;
  readonly children: readonly XmlNode[];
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
  const splitter = new XmlSplitter(text, selection);
  while (splitter.index < text.length) {
    const fragment = splitter.readFragment();
    if (fragment !== '') onItems(parseFragment(fragment, selection.itemName));
    yield splitter.index / text.length;
  }
  return splitter.outerNames;
}

function parseFragment(fragment: string, itemName: string): XmlElement[] {
  try {
    return (parser.parse(fragment) as XmlNode[]).map((node) => {
      const tagName = getTagName(node);
      return createElement(node, tagName, tagName.slice(0, -itemName.length));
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
