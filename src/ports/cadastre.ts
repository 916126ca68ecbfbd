import type { Size } from '../lib/camera';
import type { Bounds, LatLon } from '../lib/geo';
import type { Parcel, ParcelDetails } from '../lib/parcel';

export type PointAnswer =
  | { kind: 'parcel'; reference: string; address: string | null }
  | { kind: 'none' }
  | { kind: 'foral' };

export interface Municipality {
  code: string;
  name: string;
  bounds: Bounds;
  /** The date of the edition on offer, in epoch milliseconds. */
  updated: number;
  link: string;
}

export interface ParcelDownload {
  signal: AbortSignal;
  /** Called once, as soon as the zip's size is known. A rejection stops the download. */
  onSize(zipBytes: number): Promise<void>;
  onProgress(stage: 'fetching' | 'importing', share: number): void;
  /** The next batch is not read until this one is taken. */
  onBatch(parcels: Parcel[]): Promise<void>;
}

/** Every call rejects with a `Failure`; an empty answer always means that nothing is there. */
export interface CadastreClient {
  referenceAt(point: LatLon, signal: AbortSignal): Promise<PointAnswer>;
  detailsOf(reference: string, signal: AbortSignal): Promise<ParcelDetails | null>;
  piecesOf(reference: string, signal: AbortSignal): Promise<Parcel[]>;
  /** Every parcel that touches the box, whole. */
  parcelsIn(bounds: Bounds, signal: AbortSignal): Promise<Parcel[]>;
  /** The address of a picture of the boundaries, ready to draw with no further request. */
  overlayImage(bounds: Bounds, pixels: Size, signal: AbortSignal): Promise<string>;
  municipalitiesOf(office: string, signal: AbortSignal): Promise<Municipality[]>;
  /** One at a time. Resolves only if the whole file was sound. */
  downloadParcels(municipality: Municipality, download: ParcelDownload): Promise<void>;
  /** Removes what a download left behind if the app was killed during it. */
  clearDownload(): Promise<void>;
  officeLink(reference: string): string;
}
