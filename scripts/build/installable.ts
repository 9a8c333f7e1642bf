import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { appPaths } from '@seedha/api';
import { product } from '@seedha/domain';
import sharp from 'sharp';
import { repoRoot } from '../bootstrap/run.js';

/** The mark keeps to the middle of its square, so any launcher's mask leaves it whole. */
const MARK = join(repoRoot, 'apps/mobile/assets/icon.png');
const ICON_SIZES = [192, 512];
const APPLE_ICON_SIZE = 180;
const PAGE_COLOUR = '#faf8f4';

const iconPath = (size: number): string => `/icons/${size}.png`;

const manifest = {
  id: '/',
  name: product.name,
  short_name: product.name,
  description: 'Creators and brands deal directly, and the creator gets every rupee agreed.',
  start_url: appPaths.home,
  scope: '/',
  display: 'standalone',
  background_color: PAGE_COLOUR,
  theme_color: PAGE_COLOUR,
  icons: ICON_SIZES.flatMap((size) =>
    ['any', 'maskable'].map((purpose) => ({
      src: iconPath(size),
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose,
    })),
  ),
};

const links = `<link rel="manifest" href="/manifest.webmanifest" />
<link rel="apple-touch-icon" href="${iconPath(APPLE_ICON_SIZE)}" />`;

/** Adds the manifest and icons with which a browser offers to install the app. */
export async function makeInstallable(folder: string): Promise<void> {
  await mkdir(join(folder, 'icons'));
  for (const size of [...ICON_SIZES, APPLE_ICON_SIZE]) {
    await sharp(MARK)
      .resize(size)
      .toFile(join(folder, iconPath(size)));
  }
  await writeFile(join(folder, 'manifest.webmanifest'), JSON.stringify(manifest));

  const page = join(folder, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${links}</head>`));
}
