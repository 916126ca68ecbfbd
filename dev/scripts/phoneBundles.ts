import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { collectLicences } from './licences';

const OUT = 'build/phone';
const LICENCES = 'src/assets/licences.json';
const PLATFORMS = ['android', 'ios'];
const HERMESC = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx' : 'linux64'
}-bin/hermesc`;

const run = (command: string, ...words: string[]) =>
  execFileSync(command, words, { encoding: 'utf8', maxBuffer: 1e8 });
const reactNative = (words: string) => run('npx', 'react-native', ...words.split(' '));

/** Returns the files that went into the bundle. */
function bundle(platform: string): string[] {
  const file = `${OUT}/${platform}.bundle`;
  reactNative(
    `bundle --platform ${platform} --dev false --entry-file index.js --bundle-output ${file} --sourcemap-output ${file}.map --assets-dest ${OUT}/${platform}`,
  );
  const map: { sources: string[] } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  const sources = map.sources.map(source => path.relative('.', source));
  assert(sources.includes('src/App.tsx'), 'The source map does not list the app');
  assert.deepEqual(
    sources.filter(source => /^(dev|test|bench)\//.test(source)),
    [],
    'Stand-ins are in the bundle',
  );
  run(HERMESC, '-O', '-w', '-emit-binary', '-out', `${file}.hbc`, file);
  console.log(
    `${platform}: ${sources.length} modules, ${(statSync(`${file}.hbc`).size / 1e6).toFixed(
      1,
    )} MB of Hermes bytecode`,
  );
  return sources;
}

function checkAutolinking() {
  const linked = JSON.parse(reactNative('config')).dependencies;
  const native = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
  );
  for (const platform of PLATFORMS) {
    assert.deepEqual(
      native.filter(name => !linked[name]?.platforms[platform]),
      [],
      `Not linked on ${platform}`,
    );
    reactNative(`codegen --platform ${platform} --outputPath ${OUT}/codegen-${platform}`);
    assert(existsSync(`${OUT}/codegen-${platform}`), `Codegen wrote nothing for ${platform}`);
  }
  console.log(
    `${native.length} native libraries link on both platforms, and codegen accepts their specs`,
  );
}

mkdirSync(OUT, { recursive: true });
const licences = `${JSON.stringify(collectLicences(PLATFORMS.flatMap(bundle)), null, 2)}\n`;
if (process.argv.includes('--write-licences')) {
  writeFileSync(LICENCES, licences);
}
assert(
  readFileSync(LICENCES, 'utf8') === licences,
  'The licence list is out of date: run npm run licences',
);
checkAutolinking();
