import { XMLParser } from 'fast-xml-parser';
import { Failure } from '../failure';

/** An element by its local name, without any namespace prefix. */
export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  /** Its own text, trimmed. */
  text: string;
}

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  jPath: false,
  maxNestedTags: 40,
});

/** With `preserveOrder` a node has one key, its tag or `#text`, and its attributes under `:@`. */
type ParsedNode = Record<string, ParsedNode[]> & { '#text'?: string; ':@'?: XmlElement['attributes'] };

function toElement(name: string, nodes: ParsedNode[], attributes: XmlElement['attributes'] = {}): XmlElement {
  const children: XmlElement[] = [];
  let text = '';
  for (const node of nodes) {
    const tag = Object.keys(node)[0];
    if (tag === '#text') text += node[tag];
    else if (Array.isArray(node[tag])) children.push(toElement(tag, node[tag], node[':@']));
  }
  return { name, attributes, children, text: text.trim() };
}

/** The top-level elements of a document. Elements still open at its end count as closed. */
export function parseXml(xml: string): XmlElement[] {
  try {
    return toElement('', parser.parse(xml) as ParsedNode[]).children;
  } catch (error) {
    throw new Failure(String(error).includes('nested') ? 'unsafeXml' : 'brokenFile', error);
  }
}

export const childText = (element: XmlElement, name: string): string | undefined =>
  element.children.find((child) => child.name === name)?.text;
