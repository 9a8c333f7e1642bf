import { API_PREFIX } from '@seedha/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { AppError } from '../../platform';
import { sessionLifetimeMs, type Audience } from './audience';

const cookies: Record<Audience, { name: string; path: string }> = {
  user: { name: 'session', path: API_PREFIX },
  admin: { name: 'admin_session', path: `${API_PREFIX}/admin` },
};

export function setSessionCookie(response: FastifyReply, audience: Audience, token: string): void {
  const { name, path } = cookies[audience];
  response.setCookie(name, token, {
    path,
    httpOnly: true,
    sameSite: 'lax',
    secure: response.request.publicOrigin.startsWith('https:'),
    maxAge: sessionLifetimeMs[audience] / 1000,
  });
}

export function clearSessionCookie(response: FastifyReply, audience: Audience): void {
  const { name, path } = cookies[audience];
  response.clearCookie(name, { path });
}

/** A browser sends its cookie for any site that asks, so a write or a socket must come from ours. */
export function sessionCookie(request: FastifyRequest, audience: Audience): string | undefined {
  const token = request.cookies[cookies[audience].name];
  const onlyReads = ['GET', 'HEAD'].includes(request.method) && !request.headers.upgrade;
  if (token && !onlyReads && request.headers.origin !== request.publicOrigin)
    throw new AppError('wrong_origin');
  return token;
}
