import { parse, type TNode } from 'txml/txml';

type Nodes = (TNode | string)[];

// txml would otherwise treat <link> as HTML does.
const AS_XML = { selfClosingTags: [] };

export const parseXml = (text: string, options?: { decodeEntities: boolean }): Nodes =>
  parse(text, options ? { ...AS_XML, ...options } : AS_XML);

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
