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

function describePackage(directory: string) {
  const { name, license, licenses, author } = JSON.parse(
    readFileSync(`${directory}/package.json`, 'utf8'),
  );
  const licence = String(license ?? licenses?.[0]?.type ?? '');
  const licenceFile = readdirSync(directory).find(fileName => /^licen[cs]e/i.test(fileName));
  const text = licenceFile
    ? readUnwrapped(`${directory}/${licenceFile}`)
    : [licence, author?.name ?? author].filter(Boolean).join(' © ');
  return { name: String(name), licence, text };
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
