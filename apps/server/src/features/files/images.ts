import { limits } from '@seedha/domain';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { AppError } from '../../platform';
import type { PurposeRules } from './purposes';

const PREVIEW_SIDE = 960;

// Its cache would hold uploads open after they are removed.
sharp.cache(false);

export interface CleanImage {
  content: Buffer;
  contentType: string;
  width: number;
  height: number;
  preview: Buffer | null;
}

const shrunk = (image: Sharp, side: number): Sharp =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true }).webp({ quality: 82 });

function describe(
  { data, info }: { data: Buffer; info: OutputInfo },
  preview: Buffer | null,
): CleanImage {
  return {
    content: data,
    contentType: `image/${info.format}`,
    width: info.width,
    height: info.height,
    preview,
  };
}

function unreadable(): never {
  throw new AppError('file_type_unsupported');
}

/** Encodes the pixels afresh, which leaves behind the location and whatever else the file carried. */
export async function cleanImage(
  source: string | Buffer,
  { maxSide }: PurposeRules,
): Promise<CleanImage> {
  const open = (): Sharp =>
    sharp(source, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height, format } = await open().metadata().catch(unreadable);
  if (width * height > limits.imagePixels)
    throw new AppError('image_too_large', { limit: limits.imagePixels });

  if (maxSide) {
    return describe(
      await shrunk(open(), maxSide).toBuffer({ resolveWithObject: true }).catch(unreadable),
      null,
    );
  }
  const full = format === 'png' ? open().png() : open().toFormat(format, { quality: 92 });
  const [image, preview] = await Promise.all([
    full.toBuffer({ resolveWithObject: true }),
    shrunk(open(), PREVIEW_SIDE).toBuffer(),
  ]).catch(unreadable);
  return describe(image, preview);
}
