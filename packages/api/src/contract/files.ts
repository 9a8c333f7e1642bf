import { z } from 'zod';
import { id } from '../requests/common';
import { fileUrl, uuid } from './common';
import { endpoints } from './endpoint';

export const media = z
  .object({
    id: uuid,
    kind: z.enum(['image', 'video']),
    url: fileUrl.describe(
      'Private files get an address that lasts 15 to 30 minutes, for this session only.',
    ),
    previewUrl: fileUrl.nullable().describe('A small copy of an image.'),
    width: z.int().nullable(),
    height: z.int().nullable(),
  })
  .meta({ id: 'Media' });

export const filesApi = endpoints({
  finishUpload: {
    method: 'post',
    path: '/files',
    summary:
      'Check a finished tus upload (POST /uploads, with `purpose` metadata: logo, draft or chat) and keep it as a file',
    body: z.object({ uploadId: id.describe('The last part of the upload’s address.') }),
    reply: media,
  },
});
