import type { FastifyRequest } from 'fastify';
import { AppError } from '../app-error';

/** Read by the handler and not by a parser, so that only a caller who is let in can fill memory. */
export async function readFileBody(request: FastifyRequest, limit: number): Promise<Buffer> {
  if (request.body !== undefined) throw new AppError('bad_request');
  const tooLarge = new AppError('file_too_large', { limit });
  if (Number(request.headers['content-length']) > limit) throw tooLarge;

  const chunks: Buffer[] = [];
  let size = 0;
  // Destroying the request would take the refusal's connection with it.
  const body = request.raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>;
  for await (const chunk of body) {
    size += chunk.length;
    if (size > limit) break;
    chunks.push(chunk);
  }
  request.raw.resume();
  if (size > limit) throw tooLarge;
  return Buffer.concat(chunks);
}
