import { parse, type TNode } from 'txml/txml';

type Nodes = (TNode | string)[];

// txml would otherwise treat <link> as HTML does.
const selfClosingTags: string[] = [];

export const parseXml = (text: string): Nodes =>
  parse(text, { selfClosingTags, decodeEntities: true });

/** Parses the first element of `xml` whose start tag matches `startTagPattern`, and no other. */
export function parseFirstElement(xml: string, startTagPattern: RegExp): TNode | undefined {
  const startIndex = xml.search(startTagPattern);
  if (startIndex < 0) {
    return undefined;
  }
  // With `parseNode`, txml returns one node, though its types declare an array.
  return parse(xml, { selfClosingTags, pos: startIndex, parseNode: true }) as unknown as TNode;
}

/** Matches the start tag of `localName` under any namespace prefix. */
export const createStartTagPattern = (localName: string) =>
  new RegExp(`<(?:\\w+:)?${localName}[\\s>]`);

/** The outermost elements with this name, under any prefix. */
export function findAll(
  nodes: Nodes,
  name: string,
  found: TNode[] = [],
  prefixed = `:${name}`,
): TNode[] {
  for (const node of nodes) {
    if (typeof node === 'string') {
      continue;
    }
    if (node.tagName === name || node.tagName.endsWith(prefixed)) {
      found.push(node);
    } else {
      findAll(node.children, name, found, prefixed);
    }
  }
  return found;
}

export function textOf(nodes: Nodes, name: string): string {
  const content = findAll(nodes, name)[0]?.children[0];
  return typeof content === 'string' ? content : '';
}
