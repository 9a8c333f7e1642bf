import { inputProblems, product } from '@seedha/domain';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { API_PREFIX } from './app-paths';
import { FILE_BODY_TYPE } from './client';
import { api, pathParameters, type Endpoint, type Endpoints } from './contract';
import { errorCodes, type Problem } from './errors';
import { tableFaultCauses } from './table-faults';

const problem: z.ZodType<Problem> = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(errorCodes),
    requestId: z.string(),
    fields: z
      .array(
        z.object({ field: z.string(), code: z.enum(inputProblems), limit: z.number().optional() }),
      )
      .optional(),
    limit: z.number().optional(),
    fault: z
      .object({
        cause: z.enum(tableFaultCauses),
        sheet: z.string().optional(),
        line: z.int().optional(),
        value: z.string().optional(),
      })
      .optional(),
    triesLeft: z.int().optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'Problem' });

function requestBody({ body, fileBytes }: Endpoint): ZodOpenApiOperationObject['requestBody'] {
  if (!fileBytes)
    return body && { required: true, content: { 'application/json': { schema: body } } };
  return {
    required: true,
    description: `The file itself, of at most ${fileBytes} bytes.`,
    content: { [FILE_BODY_TYPE]: { schema: { type: 'string', format: 'binary' } } },
  };
}

function operation(
  feature: string,
  operationId: string,
  endpoint: Endpoint,
): ZodOpenApiOperationObject {
  const { summary, access = 'user', query, reply } = endpoint;
  const path = z.object(
    Object.fromEntries(pathParameters(endpoint).map((name) => [name, z.uuid()])),
  );
  return {
    operationId,
    summary,
    tags: [access === 'admin' ? 'admin' : feature],
    security: access === 'public' ? [] : [{ [access]: [] }],
    requestParams: query ? { path, query } : { path },
    requestBody: requestBody(endpoint),
    responses: {
      ...(reply
        ? { 200: { description: 'Done', content: { 'application/json': { schema: reply } } } }
        : { 204: { description: 'Done' } }),
      default: {
        description: 'Refused',
        content: { 'application/problem+json': { schema: problem } },
      },
    },
  };
}

export function openApiDocument(): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const [feature, endpoints] of Object.entries<Endpoints>(api)) {
    for (const [name, endpoint] of Object.entries(endpoints)) {
      paths[endpoint.path] = {
        ...paths[endpoint.path],
        [endpoint.method]: operation(feature, name, endpoint),
      };
    }
  }
  const bearer = { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } as const;
  return createDocument({
    openapi: '3.1.0',
    info: { title: `${product.name} API`, version: '1' },
    servers: [{ url: API_PREFIX }],
    components: { securitySchemes: { user: bearer, admin: bearer } },
    paths,
  });
}
