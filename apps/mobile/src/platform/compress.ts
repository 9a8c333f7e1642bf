import { File } from 'expo-file-system';
import { Image, Video } from 'react-native-compressor';
import type { LocalFile } from './picker';

// The compressor sometimes reports success and writes little more than a header.
const nearlyEmptyBytes = 2048;

async function shrink(
  file: LocalFile,
  onProgress?: (fraction: number) => void,
): Promise<LocalFile> {
  const original = { ...file, size: new File(file.uri).size };
  try {
    const isVideo = file.kind === 'video';
    const uri = isVideo
      ? await Video.compress(file.uri, { compressionMethod: 'auto', maxSize: 1280 }, onProgress)
      : await Image.compress(file.uri, {
          compressionMethod: 'manual',
          maxWidth: 2160,
          maxHeight: 2160,
          quality: 0.85,
        });
    const { size } = new File(uri);
    if (size < nearlyEmptyBytes || size >= original.size) return original;
    return { ...file, uri, size, mimeType: isVideo ? 'video/mp4' : 'image/jpeg' };
  } catch {
    return original;
  }
}

// A cheap phone has the memory and the encoders for one file at a time.
let queue: Promise<unknown> = Promise.resolve();

/** A smaller copy for a slow network, or the original when compressing fails or gains nothing. */
export function compress(
  file: LocalFile,
  onProgress?: (fraction: number) => void,
): Promise<LocalFile> {
  const result = queue.then(() => shrink(file, onProgress));
  queue = result.catch(() => undefined);
  return result;
}
