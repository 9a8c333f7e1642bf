import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Writes a file of that many bytes to Jest's in-memory disk. */
export function fileOnDisk(name: string, size: number) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(size));
  return file.uri;
}

/** The next use of the picker returns this file. */
export function willPick(name: string, size = 10_000) {
  const type = name.endsWith('.mp4') ? 'video' : 'image';
  const asset = {
    uri: fileOnDisk(name, size),
    fileName: name,
    fileSize: size,
    type,
    width: 1,
    height: 1,
  } as const;
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
}

/** Replaces `XMLHttpRequest` with the tus endpoint. It goes silent once `failAfterBytes` have arrived. */
export function fakeUploads() {
  const server = {
    uploads: new Map<string, { length: number; offset: number; headers: Record<string, string> }>(),
    receivedBytes: 0,
    failAfterBytes: Infinity,
  };

  function answer(method: string, url: string, headers: Record<string, string>, body?: Uint8Array) {
    if (method === 'POST') {
      const location = `${url}/${randomUUID()}`;
      server.uploads.set(location, {
        length: Number(headers['Upload-Length']),
        offset: 0,
        headers,
      });
      return { status: 201, Location: location };
    }
    const upload = server.uploads.get(url);
    if (!upload) return { status: 404 };
    upload.offset += body?.length ?? 0;
    server.receivedBytes += body?.length ?? 0;
    return {
      status: 204,
      'Upload-Offset': `${upload.offset}`,
      'Upload-Length': `${upload.length}`,
    };
  }

  class FakeRequest {
    headers = {};
    upload = {};
    responseText = '';
    open = (method, url) => Object.assign(this, { method, url });
    setRequestHeader = (name, value) => (this.headers[name] = String(value));
    getResponseHeader = (name) => this.reply[name];
    abort = () => undefined;
    async send(body) {
      await Promise.resolve();
      if (server.receivedBytes >= server.failAfterBytes)
        return this.onerror(new Error('No network'));
      this.reply = answer(this.method, this.url, this.headers, body);
      this.status = this.reply.status;
      this.onload();
    }
  }

  Object.assign(globalThis, { XMLHttpRequest: FakeRequest });
  return server;
}
