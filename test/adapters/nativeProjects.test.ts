import { spawnSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { version } from '../../app.json';
import { scratchFolder } from '../support/scratch';

const read = path => readFileSync(path, 'utf8');
const RES = 'android/app/src/main/res';

test('Android trusts the two real FNMT roots, and plain HTTP only in debug', () => {
  const config = read(`${RES}/xml/network_security_config.xml`);
  const fingerprints = [...config.matchAll(/@raw\/(\w+)/g)].map(([, name]) =>
    new X509Certificate(read(`${RES}/raw/${name}.pem`)).fingerprint256.replace(/:/g, ''),
  );
  expect(fingerprints).toEqual([
    'EBC5570C29018C4D67B1AA127BAF12F703B4611EBC17B7DAB5573894179B93FA',
    '554153B13D2CF9DDB753BFBE1A4E0AE08D0AA4187058FE60A2B862B2E4B87BCB',
  ]);
  expect(config).not.toContain('cleartextTrafficPermitted="true"');
  expect(read('android/app/src/debug/res/xml/network_security_config.xml')).toContain(
    config.slice(config.indexOf('<domain-config>')),
  );
});

test('neither platform asks for location in the background', () => {
  expect(
    read('android/app/src/main/AndroidManifest.xml') + read('ios/Vereda/Info.plist'),
  ).not.toMatch(/BACKGROUND_LOCATION|UIBackgroundModes|LocationAlways/);
});

test('the version is the same everywhere', () => {
  expect(JSON.parse(read('package.json')).version).toBe(version);
  expect(
    read('ios/Vereda.xcodeproj/project.pbxproj').match(/(?<=MARKETING_VERSION = )[^;]+/g),
  ).toEqual([version, version]);
});

test('the iOS build stops without a Maps key, and takes one from .env or the environment', () => {
  const root = scratchFolder();
  mkdirSync(`${root}/ios`);
  const xcode = {
    PATH: process.env.PATH,
    SRCROOT: `${root}/ios`,
    TARGET_BUILD_DIR: root,
    UNLOCALIZED_RESOURCES_FOLDER_PATH: '.',
    INFOPLIST_PATH: 'x',
    CONFIGURATION: 'Debug',
  };
  const build = (env = {}) =>
    spawnSync('sh', ['ios/configure-app.sh'], { env: { ...xcode, ...env }, encoding: 'utf8' });

  expect(build()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('set GOOGLE_MAPS_IOS_KEY in .env'),
  });
  writeFileSync(
    `${root}/.env`,
    '\ufeffGOOGLE_MAPS_IOS_KEY = "from-file"\r\n# GOOGLE_MAPS_IOS_KEY=old\r\n',
  );
  build();
  expect(read(`${root}/maps-key.txt`)).toBe('from-file');
  build({ GOOGLE_MAPS_IOS_KEY: 'from-environment' });
  expect(read(`${root}/maps-key.txt`)).toBe('from-environment');
});
