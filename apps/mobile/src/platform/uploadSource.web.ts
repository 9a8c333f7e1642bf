import type { LocalFile } from './picker';
import type { UploadSource } from './uploadSource';

export async function openUploadSource({ blob, uri }: LocalFile): Promise<UploadSource> {
  const input = blob ?? (await (await fetch(uri)).blob());
  return { input, options: { chunkSize: 8 * 1024 * 1024 } };
}
