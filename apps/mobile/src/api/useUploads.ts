import type { Schemas } from '@seedha/api';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import type { LocalFile } from '@/platform/picker';
import { FileUpload, type UploadProgress, type UploadPurpose } from './upload';

type UploadState =
  UploadProgress | { stage: 'done'; media: Schemas['Media'] } | { stage: 'failed'; error: unknown };

export type UploadItem = { key: string; file: LocalFile } & UploadState;

export interface Uploads {
  items: UploadItem[];
  /** The ids of the files that have arrived, in the order they were added. */
  fileIds: string[];
  isBusy: boolean;
  hasFailed: boolean;
  add: (files: LocalFile[]) => void;
  retry: (key: string) => void;
  remove: (key: string) => void;
  clear: () => void;
}

/** Uploads files as soon as they are added. Leaving the screen stops them. */
export function useUploads(purpose: UploadPurpose): Uploads {
  const [items, setItems] = useState<UploadItem[]>([]);
  const [uploads] = useState(() => new Map<string, FileUpload>());
  useEffect(() => (): void => uploads.forEach((upload) => upload.abort()), [uploads]);

  const update = (key: string, state: UploadState): void =>
    setItems((all) =>
      all.map((item) => (item.key === key ? { key, file: item.file, ...state } : item)),
    );

  const send = (key: string): void => {
    update(key, { stage: 'uploading', fraction: 0 });
    uploads
      .get(key)
      ?.send()
      .then(
        (media) => update(key, { stage: 'done', media }),
        (error: unknown) => update(key, { stage: 'failed', error }),
      );
  };

  const add = (file: LocalFile): void => {
    const key = randomUUID();
    uploads.set(key, new FileUpload(file, purpose, (progress) => update(key, progress)));
    setItems((all) => [...all, { key, file, stage: 'preparing', fraction: 0 }]);
    send(key);
  };

  const remove = (key: string): void => {
    uploads.get(key)?.abort();
    uploads.delete(key);
    setItems((all) => all.filter((item) => item.key !== key));
  };

  return {
    items,
    fileIds: items.flatMap((item) => (item.stage === 'done' ? [item.media.id] : [])),
    isBusy: items.some((item) => 'fraction' in item),
    hasFailed: items.some((item) => item.stage === 'failed'),
    add: (files) => files.forEach(add),
    retry: send,
    remove,
    clear: () => [...uploads.keys()].forEach(remove),
  };
}
