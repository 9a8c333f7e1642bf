import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Access } from '@seedha/api/contract';
import type { FastifyRequest } from 'fastify';
import { AppError, OpenTo } from '../../platform';
import { sessionCookie } from './session-cookie';
import { Sessions } from './sessions.service';

/** Guards every route. One that says nothing about access needs a signed-in user. */
@Injectable()
export class SignInGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: Sessions,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access =
      this.reflector.getAllAndOverride<Access | undefined>(OpenTo, [
        context.getHandler(),
        context.getClass(),
      ]) ?? 'user';
    if (access === 'public') return true;

    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const token =
      request.headers.authorization?.replace(/^bearer /i, '') ?? sessionCookie(request, access);
    const caller = token && (await this.sessions.callerOf(token, access));
    if (!caller) throw new AppError('not_signed_in');
    request.caller = caller;
    return true;
  }
}
