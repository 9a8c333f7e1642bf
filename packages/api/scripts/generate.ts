import { writeFile } from 'node:fs/promises';
import openapiTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { openApiDocument } from '../src/openapi';

const types = await openapiTypes(JSON.stringify(openApiDocument()), { defaultNonNullable: false });
await writeFile(
  new URL('../src/generated/openapi.ts', import.meta.url),
  COMMENT_HEADER + astToString(types),
);
