import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalFile } from './picker';

// Even uncompressed, 512 × 512 pixels take 1 MB: half the limit on a logo.
const longestSide = 512;

/** Scales a logo to fit the upload limit, keeping its transparency. */
export async function shrinkLogo(file: LocalFile): Promise<LocalFile> {
  const original = await ImageManipulator.manipulate(file.uri).renderAsync();
  const scale = Math.min(1, longestSide / Math.max(original.width, original.height));
  const scaled = await ImageManipulator.manipulate(file.uri)
    .resize({ width: Math.max(1, Math.round(original.width * scale)) })
    .renderAsync();
  const { uri } = await scaled.saveAsync({ format: SaveFormat.PNG });
  return { uri, name: 'logo.png', kind: 'image', mimeType: 'image/png', size: 0 };
}
