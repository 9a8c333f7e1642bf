import { File, FileMode } from 'expo-file-system';
import type { UploadOptions } from 'tus-js-client';
import type { LocalFile } from './picker';

export interface UploadSource {
  input: Blob;
  options: Pick<UploadOptions, 'chunkSize' | 'fileReader'>;
}

/** Reads a piece at a time. tus would load the whole video, which a cheap phone cannot hold. */
const fileReader: UploadOptions['fileReader'] = {
  openFile: (file: File) =>
    Promise.resolve({
      size: file.size,
      slice: (start, end) => {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = start;
          const bytes = handle.readBytes(Math.min(end, file.size) - start);
          return Promise.resolve({
            value: Object.assign(bytes, { size: bytes.length }),
            done: end >= file.size,
          });
        } finally {
          handle.close();
        }
      },
      close: () => undefined,
    }),
};

export function openUploadSource({ uri }: LocalFile): Promise<UploadSource> {
  return Promise.resolve({
    input: new File(uri),
    options: { chunkSize: 2 * 1024 * 1024, fileReader },
  });
}
