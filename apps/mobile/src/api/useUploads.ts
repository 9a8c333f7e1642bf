import { useEffect, useState } from 'react';
import { useStore } from '@/lib/store';
import type { LocalFile } from '@/platform/picker';
import { session } from './session';
import type { UploadPurpose } from './upload';
import { UploadList, type UploadItem } from './uploadList';

export type { UploadItem };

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

const keptLists = new Map<string, UploadList>();

session.subscribe(() => {
  if (session.get()) return;
  keptLists.forEach((list) => list.clear());
  keptLists.clear();
});

function keptList(name: string, purpose: UploadPurpose): UploadList {
  const list = keptLists.get(name) ?? new UploadList(purpose);
  keptLists.set(name, list);
  return list;
}

/**
 * Uploads files as soon as they are added. Leaving the screen stops them, unless `keepAs` names
 * them: then they carry on, and wait for whoever returns, until sign-out or the app closes.
 */
export function useUploads(purpose: UploadPurpose, keepAs?: string): Uploads {
  const [ownList] = useState(() => new UploadList(purpose));
  useEffect(() => (): void => ownList.clear(), [ownList]);
  const list = keepAs ? keptList(keepAs, purpose) : ownList;
  const items = useStore(list.items);

  return {
    items,
    fileIds: items.flatMap((item) => (item.stage === 'done' ? [item.media.id] : [])),
    isBusy: items.some((item) => 'fraction' in item),
    hasFailed: items.some((item) => item.stage === 'failed'),
    add: (files) => files.forEach((file) => list.add(file)),
    retry: (key) => list.send(key),
    remove: (key) => list.remove(key),
    clear: () => list.clear(),
  };
}
