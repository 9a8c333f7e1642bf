import type { Readable } from 'node:stream';
import type { DataStore } from '@tus/server';

export interface ByteRange {
  start: number;
  /** Inclusive. */
  end: number;
}

/** Where files' bytes live. A key either holds a whole file or nothing. */
export abstract class Storage {
  /** Uploads that are still arriving, or that nobody has checked yet. */
  abstract readonly uploads: DataStore;

  /** Lends a finished upload as a file on this machine. */
  abstract withUpload<T>(uploadId: string, use: (path: string) => Promise<T>): Promise<T>;

  abstract write(key: string, content: Buffer | Readable): Promise<void>;
  abstract read(key: string, range?: ByteRange): Promise<Readable>;
  abstract remove(key: string): Promise<void>;
}
