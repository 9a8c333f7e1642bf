import { Reflector } from '@nestjs/core';
import type { Access } from '@seedha/api/contract';

/** Who may call a route. Without it, only a signed-in user may. */
export const OpenTo = Reflector.createDecorator<Access>();

/** A signed-in user or admin. */
export interface Caller {
  id: string;
  sessionId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
    /** This server's address, as people reach it. */
    publicOrigin: string;
  }
}
