import { Failure } from '../../src/lib/failure';

const asUtf8 = (path: string) => path.split('/').map(encodeURIComponent).join('/');

const asLatin1 = (path: string) =>
  asUtf8(path).replace(
    /%C[23]%../g,
    letter => `%${decodeURIComponent(letter).charCodeAt(0).toString(16).toUpperCase()}`,
  );

/**
 * The addresses that a feed's link may stand for, likeliest first. Feeds double some spaces that
 * the real folder has once, and do not say how the server wants Ñ escaped.
 */
export function spellingsOf(link: string, allowedHosts: string[]): string[] {
  const [, host = '', written = ''] = /^https?:\/\/([^/]+)(\/.*)$/i.exec(link.trim()) ?? [];
  if (!allowedHosts.includes(host.toLowerCase())) {
    throw new Failure('foreignLink', link);
  }
  const path = written.replace(/%20/g, ' ');
  const paths = [path, path.replace(/ +/g, ' ')];
  return [...new Set([...paths.map(asUtf8), ...paths.map(asLatin1)])].map(
    spelling => `https://${host}${spelling}`,
  );
}
