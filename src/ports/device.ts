export interface Observable<T> {
  getState(): T;
  subscribe(listener: (state: T) => void): () => void;
}

export type Connection = 'wifi' | 'metered' | 'offline';
export type Presence = 'foreground' | 'background';

export interface SettingsStorage {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
}

export interface Device {
  appVersion: string;
  languageTag: string;
  connection: Observable<Connection>;
  presence: Observable<Presence>;
  freeBytes(): Promise<number>;
  copy(text: string): void;
  openLink(url: string): Promise<void>;
  setKeepAwake(awake: boolean): void;
  /** Takes over Android's back button, newest first, until the returned function is called. */
  onBack(handle: () => void): () => void;
}
