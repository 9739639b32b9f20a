import type { Fix } from '@/lib/ride/fix';

/** A file that the rider chose, or that another app handed over. */
export interface IncomingFile {
  /** Null where the system gives none. */
  name: string | null;
  size: number;
  read(): Promise<Uint8Array<ArrayBuffer>>;
  readPart(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy, if there is one. */
  release(): void;
}

/** A file on its way out of the app. */
export interface OutgoingFile {
  append(text: string): void;
  /** Opens the share sheet, or downloads in a browser. */
  share(): Promise<void>;
  abandon(): void;
}

export interface Files {
  /** Empty when the rider cancels. */
  pick(options: { multiple: boolean }): Promise<IncomingFile[]>;
  /** The file behind an "Open with" address. */
  open(uri: string): IncomingFile;
  create(name: string, mimeType: string): OutgoingFile;
  clearTemporary(): void;
}

export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'switchedOff';

export interface Locator {
  access(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** `watch` lasts while the app is on screen; `record` goes on behind the lock screen. */
  setMode(mode: 'off' | 'watch' | 'record'): Promise<void>;
  /** Sets the one receiver of fixes. */
  onFixes(receive: (fixes: Fix[]) => Promise<void>): void;
  current(): Promise<Fix>;
  /** Null where there are none to open. */
  openSettings: (() => void) | null;
}

export interface Notice {
  title: string;
  body: string;
}

export interface Notifier {
  requestPermission(): Promise<void>;
  /** Shows a notification at once. Nothing is ever scheduled, so nothing can fire after a ride has ended. */
  post(notice: Notice): Promise<void>;
  clear(): Promise<void>;
}

/** A yes-or-no fact about the phone that can change. */
export interface Signal {
  get(): boolean;
  subscribe(listener: () => void): () => void;
}

/** The browser sheet in which the rider answers Strava's consent page. */
export interface ConsentBrowser {
  redirectUrl: string;
  /** The address that it was redirected to, or null when it was closed. */
  open(url: string): Promise<string | null>;
}

export interface Clock {
  now(): number;
}

/** Small things that the phone or the build provides. */
export interface System {
  version: string;
  /** Mounting a Google map without a key crashes the app. */
  hasMapKey: boolean;
  newId(): string;
  hash(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  /** Runs `run` at intervals until the returned function is called. */
  every(ms: number, run: () => void): () => void;
  buzz(): void;
  keepAwake(on: boolean): void;
}
