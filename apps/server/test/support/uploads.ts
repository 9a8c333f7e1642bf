import { UPLOADS_PATH } from '@seedha/api';
import sharp from 'sharp';

export const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'tomato' } });

/** Enough of an MP4 to be typed as one. */
export const video = () =>
  Buffer.concat([
    Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom', 'latin1'),
    Buffer.from(Array.from({ length: 976 }, (_, index) => index % 251)),
  ]);

export function tus(person, method, path, { body, ...headers } = {}) {
  return fetch(person.origin + path, {
    method,
    body,
    headers: {
      authorization: `Bearer ${person.token}`,
      'tus-resumable': '1.0.0',
      ...(body && { 'content-type': 'application/offset+octet-stream' }),
      ...headers,
    },
  });
}

export function announceUpload(person, purpose, bytes) {
  return tus(person, 'POST', UPLOADS_PATH, {
    'upload-length': String(bytes),
    'upload-metadata': `purpose ${btoa(purpose)}`,
  });
}

export async function startUpload(person, bytes) {
  const path = (await announceUpload(person, 'draft', bytes)).headers.get('location');
  const send = (body, offset = 0) => tus(person, 'PATCH', path, { body, 'upload-offset': offset });
  return { path, uploadId: path.split('/').pop(), send };
}
