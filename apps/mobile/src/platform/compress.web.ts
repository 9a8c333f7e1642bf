import type { LocalFile } from './picker';

/** A browser uploads the original: it has no video compressor that is quick enough. */
export function compress(file: LocalFile): Promise<LocalFile> {
  return Promise.resolve(file);
}
