import { DocumentDirectoryPath, moveFile, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { fillTemplate } from '../../src/lib/tiles';
import type { TileStore } from '../../src/ports/tiles';
import { makeFolder, removePath } from './folders';

// Never stored: iOS moves the app's folder at every update.
const ROOT = `${DocumentDirectoryPath}/imagery`;

const templateFor = (areaId: string) => `${areaId}/{z}/{x}/{y}.jpg`;

export const tileStore: TileStore = {
  async put(areaId, tile, jpeg) {
    const relative = fillTemplate(templateFor(areaId), tile);
    const path = `${ROOT}/${relative}`;
    await makeFolder(path.slice(0, path.lastIndexOf('/')));
    // Android's map crashes when it enlarges half a file, so a tile appears whole or not at all.
    await writeFile(`${path}.part`, fromByteArray(jpeg), 'base64');
    await removePath(path);
    await moveFile(`${path}.part`, path);
    return relative;
  },

  remove: (areaId, zoom) =>
    removePath(zoom === undefined ? `${ROOT}/${areaId}` : `${ROOT}/${areaId}/${zoom}`),

  urlTemplate: areaId => `file://${ROOT}/${templateFor(areaId)}`,
};
