import type { RawXmlItem } from './XmlItemCollector';

const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';

/** fast-xml-parser's ordered form: `{ [tagName]: children, ':@': attributes }` or a text node. */
export type XmlNode = Readonly<Record<string, unknown>>;

export interface XmlElement {
  /** The namespace prefix with its colon, or the empty string. */
  readonly prefix: string;
  readonly attributes?: Readonly<Record<string, string | undefined>>;
  readonly children: readonly XmlNode[];
  plainTexts?: RawXmlItem['plainTexts'];
}

export function getTagName(node: XmlNode): string {
  for (const key in node) if (key !== ATTRIBUTES_KEY) return key;
  return TEXT_KEY;
}

export function createElement(node: XmlNode, tagName: string, prefix: string): XmlElement {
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
