import type { Schemas } from '@seedha/api';
import { randomUUID } from 'expo-crypto';
import { createStore } from '@/lib/store';
import type { LocalFile } from '@/platform/picker';
import { FileUpload, type UploadProgress, type UploadPurpose } from './upload';

type UploadState =
  UploadProgress | { stage: 'done'; media: Schemas['Media'] } | { stage: 'failed'; error: unknown };

export type UploadItem = { key: string; file: LocalFile } & UploadState;

/** The files picked for one form, each uploading from the moment it is added. */
export class UploadList {
  readonly items = createStore<UploadItem[]>([]);
  private readonly uploads = new Map<string, FileUpload>();

  constructor(private readonly purpose: UploadPurpose) {}

  add(file: LocalFile): void {
    const key = randomUUID();
    this.uploads.set(key, new FileUpload(file, this.purpose, (state) => this.update(key, state)));
    this.items.set([...this.items.get(), { key, file, stage: 'preparing', fraction: 0 }]);
    this.send(key);
  }

  send(key: string): void {
    this.update(key, { stage: 'uploading', fraction: 0 });
    this.uploads
      .get(key)
      ?.send()
      .then(
        (media) => this.update(key, { stage: 'done', media }),
        (error: unknown) => this.update(key, { stage: 'failed', error }),
      );
  }

  remove(key: string): void {
    this.uploads.get(key)?.abort();
    this.uploads.delete(key);
    this.items.set(this.items.get().filter((item) => item.key !== key));
  }

  clear(): void {
    [...this.uploads.keys()].forEach((key) => this.remove(key));
  }

  private update(key: string, state: UploadState): void {
    this.items.set(
      this.items
        .get()
        .map((item) => (item.key === key ? { key, file: item.file, ...state } : item)),
    );
  }
}
