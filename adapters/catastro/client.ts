import { fromByteArray } from 'base64-js';
import { mercator } from '../../src/lib/camera';
import { type Bounds, boundsOf, centreOf, type Position, toLatLon } from '../../src/lib/geo';
import { parcelPart } from '../../src/lib/reference';
import { toUtm } from '../../src/lib/utm';
import type { CadastreClient } from '../../src/ports/cadastre';
import type { Files } from '../../src/ports/files';
import { type Http, startsWith, unexpectedBody, withQuery } from '../http';
import type { CatastroAddresses } from './addresses';
import { readFeed } from './feed';
import { createLanes } from './lanes';
import { readPointAnswer, readRecord } from './lookupAnswers';
import { createMunicipalityDownloader } from './municipalityDownload';
import { readWfsAnswer } from './wfsAnswer';

const LOOKUP_TIMEOUT_MS = 10_000;
const OVERLAY_TIMEOUT_MS = 15_000;
const FEED_TIMEOUT_MS = 30_000;
const CELL_TIMEOUT_MS = 45_000;
const WFS_REQUEST = { service: 'wfs', version: '2.0.0', request: 'GetFeature' };

/** Boxes go in UTM, which has no doubt about axis order and answers to the centimetre. */
function utmBox(bounds: Bounds) {
  const [west, south, east, north] = bounds;
  const { zone } = toUtm(centreOf(bounds));
  const corners: Position[] = [
    [west, south],
    [west, north],
    [east, south],
    [east, north],
  ];
  const [left, low, right, high] = boundsOf([
    corners.map(corner => {
      const { easting, northing } = toUtm(toLatLon(corner), zone);
      return [easting, northing];
    }),
  ]);
  const srsname = zone === 28 ? 'EPSG::32628' : `EPSG::258${zone}`;
  return {
    srsname,
    bbox: [Math.floor(left), Math.floor(low), Math.ceil(right), Math.ceil(high), srsname].join(),
  };
}

interface Dependencies {
  addresses: CatastroAddresses;
  http: Http;
  files: Files;
}

export function createCatastroClient({ addresses, http, files }: Dependencies): CadastreClient {
  const lanes = createLanes();

  const askForRecord = async (reference: string, signal: AbortSignal) =>
    readRecord(
      await http.get(
        withQuery(addresses.records, { Provincia: '', Municipio: '', RefCat: reference }),
        LOOKUP_TIMEOUT_MS,
        signal,
      ),
    );

  return {
    ...createMunicipalityDownloader(files, http.headers, addresses.downloadHosts),

    async referenceAt({ latitude, longitude }, signal) {
      const url = withQuery(addresses.coordinates, {
        SRS: 'EPSG:4326',
        CoorX: longitude.toFixed(7),
        CoorY: latitude.toFixed(7),
      });
      return readPointAnswer(await http.get(url, LOOKUP_TIMEOUT_MS, signal));
    },

    async detailsOf(reference, signal) {
      const record = await askForRecord(reference, signal);
      // A list of units has no land use; the rural unit's own record does.
      const ruralUnit = record?.ruralUnit ? await askForRecord(record.ruralUnit, signal) : null;
      return (ruralUnit ?? record)?.details ?? null;
    },

    async piecesOf(reference, signal) {
      const url = withQuery(addresses.wfs, {
        ...WFS_REQUEST,
        STOREDQUERIE_ID: 'GetParcel',
        refcat: parcelPart(reference),
        srsname: 'EPSG::4326',
      });
      return readWfsAnswer(await http.get(url, LOOKUP_TIMEOUT_MS, signal), signal);
    },

    async parcelsIn(bounds, signal) {
      const url = withQuery(addresses.wfs, {
        ...WFS_REQUEST,
        typenames: 'cp:CadastralParcel',
        ...utmBox(bounds),
      });
      return readWfsAnswer(
        await lanes.outlines(signal, () => http.get(url, CELL_TIMEOUT_MS, signal)),
        signal,
      );
    },

    async overlayImage(bounds, pixels, signal) {
      const url = withQuery(addresses.wms, {
        SERVICE: 'WMS',
        VERSION: '1.1.1',
        REQUEST: 'GetMap',
        LAYERS: 'Catastro',
        STYLES: '',
        SRS: 'EPSG:3857',
        BBOX: mercator
          .convert(bounds, '900913')
          .map(metres => metres.toFixed(2))
          .join(),
        WIDTH: pixels.width,
        HEIGHT: pixels.height,
        FORMAT: 'image/png',
        TRANSPARENT: 'TRUE',
      });
      const image = await lanes.overlay(signal, () => http.get(url, OVERLAY_TIMEOUT_MS, signal));
      if (!startsWith(image, '\x89PNG')) {
        throw unexpectedBody(image);
      }
      return `data:image/png;base64,${fromByteArray(image)}`;
    },

    async municipalitiesOf(office, signal) {
      return readFeed(
        await http.get(
          `${addresses.feeds}/${office}/ES.SDGC.CP.atom_${office}.xml`,
          FEED_TIMEOUT_MS,
          signal,
        ),
      );
    },

    officeLink: reference =>
      withQuery(addresses.office, { rc1: reference.slice(0, 7), rc2: reference.slice(7, 14) }),
  };
}
