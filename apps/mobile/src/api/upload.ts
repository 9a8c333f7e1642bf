import { UPLOADS_PATH, type Schemas } from '@seedha/api';
import { limits } from '@seedha/domain';
import { DetailedError, Upload } from 'tus-js-client';
import { compress } from '@/platform/compress';
import type { LocalFile } from '@/platform/picker';
import { serverUrl } from '@/platform/server';
import { shrinkLogo } from '@/platform/shrinkLogo';
import { openUploadSource } from '@/platform/uploadSource';
import { client, replyOf } from './client';
import { errorFromBody, localRefusal } from './errors';
import { authHeaders } from './session';

const purposes = {
  logo: { prepare: shrinkLogo, maxBytes: limits.logoBytes },
  chat: { prepare: compress, maxBytes: limits.chatImageBytes },
  draft: { prepare: compress, maxBytes: limits.draftFileBytes },
};

export type UploadPurpose = keyof typeof purposes;

export interface UploadProgress {
  stage: 'preparing' | 'uploading';
  fraction: number;
}

/** One file on its way to the server. Calling `send` after a failure resumes where it stopped. */
export class FileUpload {
  private prepared?: LocalFile;
  private transfer?: Upload;
  private isAborted = false;

  constructor(
    private readonly file: LocalFile,
    private readonly purpose: UploadPurpose,
    private readonly onProgress: (progress: UploadProgress) => void,
  ) {}

  async send(): Promise<Schemas['Media']> {
    this.prepared ??= await this.prepare();
    const address = await this.transferBytes(this.prepared);
    const uploadId = address.slice(address.lastIndexOf('/') + 1);
    return replyOf(client.POST('/files', { body: { uploadId } }));
  }

  /** Stops for good: `send` then never settles. The server sweeps away what had arrived. */
  abort(): void {
    this.isAborted = true;
    void this.transfer?.abort();
  }

  private async prepare(): Promise<LocalFile> {
    const report = (fraction: number): void => this.onProgress({ stage: 'preparing', fraction });
    report(0);
    return purposes[this.purpose].prepare(this.file, report).catch(() => {
      throw localRefusal('file_type_unsupported');
    });
  }

  private async transferBytes(file: LocalFile): Promise<string> {
    const { input, options } = await openUploadSource(file);
    const { maxBytes } = purposes[this.purpose];
    if (input.size > maxBytes) throw localRefusal('file_too_large', maxBytes);

    return new Promise((resolve, reject) => {
      if (this.isAborted) return;
      const transfer = new Upload(input, {
        ...options,
        endpoint: serverUrl(UPLOADS_PATH),
        uploadUrl: this.transfer?.url,
        headers: authHeaders(),
        metadata: { purpose: this.purpose },
        retryDelays: [0, 1_000, 3_000],
        storeFingerprintForResuming: false,
        fingerprint: (): Promise<string> => Promise.resolve(file.uri),
        onProgress: (sent, total): void =>
          this.onProgress({ stage: 'uploading', fraction: sent / (total || 1) }),
        onSuccess: (): void => resolve(transfer.url ?? ''),
        onError: (error): void =>
          reject(
            errorFromBody(
              error instanceof DetailedError ? (error.originalResponse?.getBody() ?? '') : '',
            ),
          ),
      });
      this.transfer = transfer;
      transfer.start();
    });
  }
}
