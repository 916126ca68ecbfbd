import { officeOf } from '../../src/lib/provinces';
import type { Land } from './land';

type Listed = Pick<Land['municipalities'][number], 'code' | 'name' | 'updated' | 'bounds'>;

const zipPath = ({ code, name }: Listed) =>
  `/INSPIRE/CadastralParcels/${officeOf(code)}/${code}-${name}/A.ES.SDGC.CP.${code}.zip`;

function writeEntry(municipality: Listed): string {
  const [west, south, east, north] = municipality.bounds;
  return `<entry>
  <title> ${municipality.code}-${municipality.name} Cadastral Parcels</title>
  <link rel="enclosure" href="http://www.catastro.hacienda.gob.es${zipPath(municipality)}"/>
  <updated>${municipality.updated}T00:00:00Z</updated>
  <georss:polygon>${south} ${west} ${south} ${east} ${north} ${east} ${north} ${west} ${south} ${west}</georss:polygon>
</entry>`;
}

export function writeFeed(municipalities: Listed[]) {
  const entries = municipalities.map(writeEntry).join('');
  const feed = `<?xml version="1.0" encoding="ISO-8859-1"?><feed xmlns="http://www.w3.org/2005/Atom">${entries}</feed>`;
  return new Uint8Array(Buffer.from(feed, 'latin1'));
}

/** Feeds are Latin-1 with raw spaces and http links; folders never have a doubled space. */
export function answerDownloads({ pathname }: URL, { municipalities }: Land): Response {
  const office = /ES\.SDGC\.CP\.atom_(\d\d)\.xml$/.exec(pathname)?.[1];
  if (office) {
    return new Response(writeFeed(municipalities.filter(({ code }) => officeOf(code) === office)));
  }
  const found = municipalities.find(
    municipality => encodeURI(zipPath(municipality).replace(/ +/g, ' ')) === pathname,
  );
  return new Response(
    found ? new Uint8Array(found.zip) : '<html><body>Página no encontrada</body></html>',
  );
}
