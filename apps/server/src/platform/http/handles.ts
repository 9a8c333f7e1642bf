import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
} from '@nestjs/common';
import { RouteSchema } from '@nestjs/platform-fastify';
import { API_PREFIX } from '@seedha/api';
import type { Endpoint } from '@seedha/api/contract';
import { describeIssue } from '@seedha/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { AppError, found } from '../app-error';
import { OpenTo, type Caller } from './access';

type Placeholders<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

/** A request to the endpoint, checked against its schemas. */
export interface Call<E extends Endpoint> {
  caller: E extends { access: 'public' } ? undefined : Caller;
  params: Record<Placeholders<E['path']>, string>;
  query: E extends { query: infer Schema } ? z.output<Schema> : undefined;
  body: E extends { body: infer Schema } ? z.output<Schema> : undefined;
  request: FastifyRequest;
  response: FastifyReply;
}

export type ReplyOf<E extends Endpoint> = E extends { reply: infer Schema }
  ? z.input<Schema>
  : never;
export type Reply<E extends Endpoint> = E extends { reply: unknown }
  ? Promise<ReplyOf<E>>
  : Promise<void>;

const MAX_FIELD_PROBLEMS = 30;

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  throw new AppError('invalid_input', {
    fields: result.error.issues.slice(0, MAX_FIELD_PROBLEMS).map(describeIssue),
  });
}

const pathIds = z.record(z.string(), z.uuid().toLowerCase());

/** An id that is malformed names nothing, like any other unknown id. */
export function parseIds<Name extends string>(params: unknown): Record<Name, string> {
  return found(pathIds.safeParse(params).data);
}

const CheckedCall = createParamDecorator(({ endpoint }: { endpoint: Endpoint }, context) => {
  const http = context.switchToHttp();
  const request = http.getRequest<FastifyRequest>();
  return {
    caller: request.caller,
    params: parseIds({ ...(request.params as object) }),
    query: endpoint.query && parseInput(endpoint.query, request.query),
    body: endpoint.body && parseInput(endpoint.body, request.body ?? {}),
    request,
    response: http.getResponse<FastifyReply>(),
  };
});

/** Fastify compiles this into a fast serialiser that writes only the listed fields. */
function replySchema(reply: z.ZodType): object {
  return z.toJSONSchema(reply, { target: 'openapi-3.0', metadata: z.registry() });
}

type HandlerDecorator<E extends Endpoint> = <Handler extends (call: Call<E>) => Reply<E>>(
  target: object,
  name: string,
  descriptor: TypedPropertyDescriptor<Handler>,
) => void;

/** Makes a method the handler of an endpoint, and holds it to the endpoint's types. */
export function Handles<E extends Endpoint>(endpoint: E): HandlerDecorator<E> {
  return (target, name, descriptor) => {
    CheckedCall({ endpoint })(target, name, 0);
    applyDecorators(
      RequestMapping({
        method: RequestMethod[endpoint.method.toUpperCase() as Uppercase<Endpoint['method']>],
        path: API_PREFIX + endpoint.path.replace(/\{(\w+)\}/g, ':$1'),
      }),
      OpenTo(endpoint.access ?? 'user'),
      HttpCode(endpoint.reply ? 200 : 204),
      RouteSchema(endpoint.reply ? { response: { 200: replySchema(endpoint.reply) } } : {}),
    )(target, name, descriptor);
  };
}
