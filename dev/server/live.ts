import { version } from '../../app.json';
import { type Serve, viaGateway } from './gateway';

export const SERVICE_HOSTS = [
  'ovc.catastro.meh.es',
  'www.catastro.hacienda.gob.es',
  'www.catastro.minhap.es',
  'www.cartociudad.es',
  'www.ign.es',
  'tile.openstreetmap.org',
];

/** VEREDA_UPSTREAM names another preview's gateway, to try the live tools without a network. */
export const upstream = (url: string) =>
  process.env.VEREDA_UPSTREAM ? viaGateway(url, process.env.VEREDA_UPSTREAM) : url;

/** A browser can neither set its User-Agent nor read every one of these hosts. */
export const forwardToRealServices: Serve = async url =>
  SERVICE_HOSTS.includes(url.host)
    ? fetch(upstream(url.href), { headers: { 'User-Agent': `Vereda/${version}` } })
    : new Response('Not one of the app’s sources', { status: 403 });
