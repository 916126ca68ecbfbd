export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(receivedBytes: number, totalBytes: number | null): void;
}

/** Named files in a scratch folder. */
export interface Files {
  /** Resolves with the HTTP status. It may never settle on a dead connection. */
  download(name: string, request: FileDownload): Promise<number>;
  size(name: string): Promise<number>;
  /** The range must lie inside the file. */
  read(name: string, position: number, length: number): Promise<Uint8Array>;
  /** A file that is already gone is no error. */
  remove(name: string): Promise<void>;
}
