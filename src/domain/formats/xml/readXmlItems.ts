import { XMLParser } from 'fast-xml-parser';
import type { Job } from '../../jobs/job';
import { UserFacingError } from '../../model/UserFacingError';
import { createElement, getTagName, type XmlElement, type XmlNode } from './xmlElements';
import { XmlItemCollector, type RawXmlItem, type XmlSelection } from './XmlItemCollector';
import { XmlScanner } from './XmlScanner';

const CHUNK_LENGTH = 8192;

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
