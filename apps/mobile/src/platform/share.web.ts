import { errorFromBody } from '@/api/errors';
import type { RemoteFile } from './share';

async function fetchFile({ url, name, mimeType }: RemoteFile): Promise<File> {
  const response = await fetch(url);
  if (!response.ok) throw errorFromBody(await response.text());
  return new File([await response.blob()], name.replaceAll('/', '-'), { type: mimeType });
}

function save(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

/** False when this browser cannot share it. Closing the share sheet is not a failure. */
async function tryToShare(data: ShareData): Promise<boolean> {
  if (!('canShare' in navigator) || !navigator.canShare(data)) return false;
  return navigator.share(data).then(
    () => true,
    (error: unknown) => error instanceof DOMException && error.name === 'AbortError',
  );
}

export async function downloadFile(remote: RemoteFile): Promise<void> {
  save(await fetchFile(remote));
}

export async function shareFile(remote: RemoteFile): Promise<void> {
  const file = await fetchFile(remote);
  if (!(await tryToShare({ files: [file] }))) save(file);
}

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (await tryToShare({ text })) return 'shared';
  await navigator.clipboard.writeText(text);
  return 'copied';
}
