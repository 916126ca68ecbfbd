import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = mkdtempSync(path.join(tmpdir(), 'vereda-'));
afterAll(() => rmSync(root, { recursive: true }));

export const scratchFolder = () => mkdtempSync(path.join(root, 'case-'));

export const { signal } = new AbortController();

export const SEEDED = { seed: 1907 };
