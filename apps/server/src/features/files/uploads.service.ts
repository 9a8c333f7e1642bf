import { createReadStream } from 'node:fs';
import { Injectable } from '@nestjs/common';
import { DAY_MS } from '@seedha/domain';
import type { Upload } from '@tus/server';
import { fileTypeFromFile } from 'file-type';
import { z } from 'zod';
import {
  AppError,
  Database,
  fieldError,
  found,
  parseInput,
  RateLimiter,
  Storage,
  type Allowance,
} from '../../platform';
import { Files, type StoredFile } from './files.service';
import { purposes, uploadPurposes } from './purposes';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const VIDEO_TYPES = ['video/mp4', 'video/x-m4v', 'video/quicktime', 'video/webm', 'video/3gpp'];

const uploadsPerUser: Allowance = { name: 'uploads', times: 500, perMs: DAY_MS };
const uploadMetadata = z.object({ purpose: z.enum(uploadPurposes) });

@Injectable()
export class Uploads {
  constructor(
    private readonly db: Database,
    private readonly storage: Storage,
    private readonly files: Files,
    private readonly limiter: RateLimiter,
  ) {}

  /** Refuses before any byte is sent, or gives the metadata to keep with the upload. */
  async admit(ownerId: string, upload: Upload): Promise<Record<string, string>> {
    const { purpose } = parseInput(uploadMetadata, upload.metadata ?? {});
    const limit = purposes[purpose].maxUploadBytes ?? 0;
    if (!upload.size) throw fieldError('Upload-Length', 'required');
    if (upload.size > limit) throw new AppError('file_too_large', { limit });
    await this.limiter.take(this.db, uploadsPerUser, ownerId);
    return { purpose, ownerId };
  }

  async findOwn(ownerId: string, uploadId: string): Promise<Upload | undefined> {
    const upload = await this.storage.uploads.getUpload(uploadId).catch(absentIfGone);
    return upload?.metadata?.ownerId === ownerId ? upload : undefined;
  }

  /** Types the upload by its content, whatever it was called, and keeps it under the upload's id. */
  async finish(ownerId: string, uploadId: string): Promise<StoredFile> {
    try {
      const file = await this.keepAsFile(ownerId, found(await this.findOwn(ownerId, uploadId)));
      await this.storage.uploads.remove(uploadId);
      return file;
    } catch (error) {
      // An earlier or parallel call may have finished it, and taken the upload away.
      const file = await this.files.find(uploadId);
      if (file?.ownerId === ownerId) return file;
      throw error;
    }
  }

  private keepAsFile(ownerId: string, { id, size, offset, metadata }: Upload): Promise<StoredFile> {
    if (offset !== size) throw new AppError('upload_incomplete');
    const { purpose } = uploadMetadata.parse(metadata);
    return this.storage.withUpload(id, async (path) => {
      const contentType = (await fileTypeFromFile(path))?.mime ?? '';
      if (IMAGE_TYPES.includes(contentType))
        return this.files.addImage(path, { ownerId, purpose }, id);
      if (!purposes[purpose].allowsVideo || !VIDEO_TYPES.includes(contentType))
        throw new AppError('file_type_unsupported');
      return this.files.add(createReadStream(path), {
        id,
        ownerId,
        purpose,
        contentType,
        bytes: offset,
      });
    });
  }
}

function absentIfGone(error: { status_code?: number }): undefined {
  if (error.status_code === 404 || error.status_code === 410) return undefined;
  throw new Error('Could not read an upload', { cause: error });
}
