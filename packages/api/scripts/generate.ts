import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import openapiTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import ts from 'typescript';
import { z } from 'zod';
import { api, type Endpoint } from '../src/contract';
import { openApiDocument } from '../src/openapi';

const write = (name: string, source: string): Promise<void> =>
  writeFile(new URL(`../src/generated/${name}.ts`, import.meta.url), source);

function hashOf(reply: z.ZodType): string {
  const shape = JSON.stringify(z.toJSONSchema(reply, { unrepresentable: 'any' }));
  return createHash('sha256').update(shape).digest('hex').slice(0, 8);
}

const shapes = Object.values(api)
  .flatMap((feature) => Object.values<Endpoint>(feature))
  .flatMap(({ method, access, path, reply }) =>
    method === 'get' && access !== 'admin' && reply ? [`  '${path}': '${hashOf(reply)}',\n`] : [],
  );

const types = await openapiTypes(JSON.stringify(openApiDocument()), {
  defaultNonNullable: false,
  transform: ({ format }) =>
    format === 'binary' ? ts.factory.createTypeReferenceNode('Blob') : undefined,
});
await write('openapi', COMMENT_HEADER + astToString(types));
await write(
  'reply-shapes',
  `// Made by \`npm run generate\`.

/** A hash of each read's reply schema, by which the app tells that a saved reply no longer fits. */
export const replyShapes = {\n${shapes.sort().join('')}};\n`,
);
