/** Failed downloads store their kind, so these names are part of the storage format. */
export type FailureKind =
  | 'cancelled'
  | 'unreachable'
  | 'timeout'
  | 'stalled'
  | 'refused'
  | 'unavailable'
  | 'badAnswer'
  | 'notListed'
  | 'foreignLink'
  | 'notZip'
  | 'cutOff'
  | 'damaged'
  | 'noParcelFile'
  | 'noParcels'
  | 'unknownCrs'
  | 'tooLarge'
  | 'notImagery'
  | 'diskFull'
  | 'storage'
  | 'interrupted'
  | 'newerDatabase';

/** An error whose cause the user can be told, in their language. */
export class Failure extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, detail?: unknown) {
    super(detail === undefined ? kind : `${kind}: ${String(detail)}`);
    this.kind = kind;
  }
}

/** Network adapters name all their failures, so an unnamed one came from the device's storage. */
export const kindOf = (error: unknown): FailureKind =>
  error instanceof Failure ? error.kind : 'storage';

export const isConnectionFailure = (kind: FailureKind) =>
  kind === 'unreachable' || kind === 'timeout' || kind === 'stalled';
