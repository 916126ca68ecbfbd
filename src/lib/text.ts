const MINOR_WORDS = new Set([
  'de',
  'del',
  'dels',
  'la',
  'las',
  'les',
  'los',
  'el',
  'y',
  'i',
  'e',
  'da',
  'do',
  'en',
  'd',
]);

/** Soft hyphens, zero-width spaces and direction marks ride along with pasted text. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

// eslint-disable-next-line no-control-regex -- a NUL would truncate the text in native code
const WHITESPACE_OR_CONTROL = /[\s\u0000-\u001f\u007f]+/g;

export const tidy = (text: string) =>
  text.replace(INVISIBLE, '').replace(WHITESPACE_OR_CONTROL, ' ').trim().normalize('NFC');

/** For comparing: no accents, case or punctuation. */
export const fold = (text: string) =>
  tidy(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** Every typed word is somewhere in the name, so "la adrada" finds "ADRADA (LA)". */
export function matchesFilter(name: string, filter: string): boolean {
  const folded = fold(name);
  return fold(filter)
    .split(' ')
    .every(word => folded.includes(word));
}

export const sortByName = <T extends { name: string }>(items: T[]): T[] =>
  items
    .map(item => ({ item, key: fold(item.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);

export const sentenceCase = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1).toLowerCase();

/** The cadastre writes names in capitals. */
export const nameCase = (name: string) =>
  tidy(name)
    .toLowerCase()
    .replace(/[a-zà-ÿ·]+/g, (word, at: number) =>
      at > 0 && MINOR_WORDS.has(word) ? word : sentenceCase(word),
    );
