import { readdirSync, readFileSync } from 'node:fs';

/** Licence files are wrapped for a terminal; a phone wraps for itself. */
const readUnwrapped = (file: string) =>
  readFileSync(file, 'utf8')
    .split(/\n\s*\n/)
    .map(paragraph =>
      paragraph
        .replace(/[-=]{5,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n');

function describePackage(folder: string) {
  const { name, license, author } = JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));
  const file = readdirSync(folder).find(each => /^licen[cs]e/i.test(each));
  const text = file
    ? readUnwrapped(`${folder}/${file}`)
    : [license, author?.name ?? author].filter(Boolean).join(' © ');
  return { name: String(name), licence: String(license ?? ''), text };
}

/** The font, and every package that has a file in the bundles. */
export function collectLicences(sources: string[]) {
  const folders = new Set(
    sources.flatMap(source => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? []),
  );
  const packages = new Map(
    [...folders]
      .sort()
      .map(describePackage)
      .map(each => [each.name, each]),
  );
  return [
    { name: 'Comfortaa', licence: 'OFL-1.1', text: readUnwrapped('src/assets/fonts/OFL.txt') },
    ...packages.values(),
  ];
}
