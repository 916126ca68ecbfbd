import { existsSync } from 'node:fs';
import path from 'node:path';

function findChromium(): string {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap(name =>
    (process.env.PATH ?? '').split(path.delimiter).map(folder => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? onPath.find(file => existsSync(file));
  if (!found) {
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM to its path.');
  }
  return found;
}

export const launchOptions = { executablePath: findChromium(), args: ['--disable-quic'] };
