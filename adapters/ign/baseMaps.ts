import { Failure } from '../../src/lib/failure';
import { fillTemplate } from '../../src/lib/tiles';
import type { BaseMaps } from '../../src/ports/tiles';
import { type Http, latin1, startsWith } from '../http';

const TILE_TIMEOUT_MS = 20_000;
const JPEG_START = '\xff\xd8';
const JPEG_END = '\xff\xd9';

const wmts = (service: string, layer: string) =>
  `https://www.ign.es/wmts/${service}?service=WMTS&request=GetTile&version=1.0.0&format=image/jpeg` +
  `&layer=${layer}&style=default&tilematrixset=GoogleMapsCompatible&TileMatrix={z}&TileRow={y}&TileCol={x}`;

const sources: BaseMaps['sources'] = {
  ortho: { urlTemplate: wmts('pnoa-ma', 'OI.OrthoimageCoverage'), maxZoom: 19 },
  street: { urlTemplate: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png', maxZoom: 19 },
  topo: { urlTemplate: wmts('mapa-raster', 'MTN'), maxZoom: 19 },
};

export const createBaseMaps = (http: Http): BaseMaps => ({
  sources,
  async fetchOrthophoto(tile, signal) {
    const bytes = await http.get(
      fillTemplate(sources.ortho.urlTemplate, tile),
      TILE_TIMEOUT_MS,
      signal,
    );
    if (!startsWith(bytes, JPEG_START) || !latin1(bytes.subarray(-64)).includes(JPEG_END)) {
      throw new Failure('notImagery');
    }
    return bytes;
  },
});
