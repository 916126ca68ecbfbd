import type { TNode } from 'txml/txml';
import { boundsOf, type Position } from '../../src/lib/geo';
import { nameCase } from '../../src/lib/text';
import type { Municipality } from '../../src/ports/cadastre';
import { latin1, unexpectedBody } from '../http';
import { findAll, parseXml, textOf } from './xml';

const TITLE = /^(\d{5})-(.+) Cadastral Parcels$/i;

function readEntry({ children }: TNode): Municipality[] {
  const [, code, name] = TITLE.exec(textOf(children, 'title')) ?? [];
  const link = findAll(children, 'link').find(({ attributes }) => attributes.rel === 'enclosure')
    ?.attributes.href;
  const updated = Date.parse(textOf(children, 'updated'));
  const corners = [...textOf(children, 'polygon').matchAll(/(\S+)\s+(\S+)/g)].map(
    ([, latitude, longitude]): Position => [Number(longitude), Number(latitude)],
  );
  const bounds = boundsOf([corners]);
  return code && name && link && [updated, ...bounds].every(Number.isFinite)
    ? [{ code, name: nameCase(name), link, updated, bounds }]
    : [];
}

export function readFeed(bytes: Uint8Array): Municipality[] {
  const xml = latin1(bytes);
  let entries: TNode[];
  try {
    entries = findAll(parseXml(xml), 'entry');
  } catch {
    throw unexpectedBody(bytes);
  }
  const municipalities = entries.flatMap(readEntry);
  // txml accepts a document that was cut off.
  if (!xml.includes('</feed>') || (entries.length > 0 && municipalities.length === 0)) {
    throw unexpectedBody(bytes);
  }
  return municipalities;
}
