import { Unzip, type UnzipFile, UnzipInflate } from 'fflate';
import { Failure } from '../../src/lib/failure';
import { countVertices } from '../../src/lib/outline';
import { createPacer } from '../../src/lib/pacer';
import type { Parcel } from '../../src/lib/parcel';
import type { ParcelDownload } from '../../src/ports/cadastre';
import { latin1 } from '../http';
import { createGmlStream } from './gmlStream';

const LARGEST_UNPACKED_BYTES = 2e9;
const READ_BYTES = 131_072;
/** GML packs ten to one, and inflating cannot be interrupted. */
const INFLATE_BYTES = 8192;
const BATCH_PARCELS = 300;
const BATCH_VERTICES = 10_000;
const PARCEL_FILE = /\.cadastralparcel\.gml$/i;
const END_OF_ZIP = 'PK\x05\x06';
const LONGEST_ZIP_ENDING = 65_557;

interface Archive {
  size: number;
  read(position: number, length: number): Promise<Uint8Array>;
}

/** Turns slices of the zip into slices of its parcel file. */
function createUnpacker() {
  const output: Uint8Array[] = [];
  let state: 'absent' | 'open' | 'finished' = 'absent';
  let unpackedBytes = 0;
  let failure: Failure | undefined;

  // Other members are started too, because fflate keeps unstarted ones in memory.
  function startMember(member: UnzipFile) {
    const wanted = state === 'absent' && PARCEL_FILE.test(member.name);
    state = wanted ? 'open' : state;
    member.ondata = (error, bytes, last) => {
      if (error) {
        failure ??= new Failure('damaged', error);
        return;
      }
      unpackedBytes += bytes.length;
      if (Math.max(unpackedBytes, member.originalSize ?? 0) > LARGEST_UNPACKED_BYTES) {
        failure ??= new Failure('tooLarge', 'unpacked');
      } else if (wanted) {
        output.push(bytes);
        state = last ? 'finished' : state;
      }
    };
    member.start();
  }

  const unzip = new Unzip(startMember);
  unzip.register(UnzipInflate);

  return {
    state: () => state,
    unpack(slice: Uint8Array): Uint8Array[] {
      try {
        unzip.push(slice);
      } catch (error) {
        failure ??= new Failure('damaged', error);
      }
      if (failure) {
        throw failure;
      }
      return output.splice(0);
    },
  };
}

export async function readParcelArchive(
  { size, read }: Archive,
  { signal, onBatch, onProgress }: Omit<ParcelDownload, 'onSize'>,
): Promise<void> {
  const ending = Math.min(size, LONGEST_ZIP_ENDING);
  if (!latin1(await read(size - ending, ending)).includes(END_OF_ZIP)) {
    throw new Failure('cutOff', 'zip');
  }

  const pacer = createPacer(signal);
  const batch: Parcel[] = [];
  let batchVertices = 0;
  let parcelCount = 0;
  const gml = createGmlStream(pacer, async parcels => {
    for (const parcel of parcels) {
      batch.push(parcel);
      batchVertices += countVertices(parcel.outline);
    }
    parcelCount += parcels.length;
    if (batch.length >= BATCH_PARCELS || batchVertices >= BATCH_VERTICES) {
      batchVertices = 0;
      if (pacer.isDue()) {
        await pacer.rest();
      }
      await onBatch(batch.splice(0));
    }
  });

  const unpacker = createUnpacker();
  for (
    let position = 0;
    position < size && unpacker.state() !== 'finished';
    position += READ_BYTES
  ) {
    onProgress('importing', position / size);
    const block = await read(position, Math.min(READ_BYTES, size - position));
    for (let at = 0; at < block.length && unpacker.state() !== 'finished'; at += INFLATE_BYTES) {
      for (const bytes of unpacker.unpack(block.subarray(at, at + INFLATE_BYTES))) {
        await gml.write(bytes);
      }
      if (pacer.isDue()) {
        await pacer.rest();
      }
    }
  }

  if (unpacker.state() === 'absent') {
    throw new Failure('noParcelFile');
  }
  if (!gml.isComplete()) {
    throw new Failure('cutOff', 'GML');
  }
  if (parcelCount === 0) {
    throw new Failure('noParcels');
  }
  if (batch.length > 0) {
    await onBatch(batch);
  }
}
