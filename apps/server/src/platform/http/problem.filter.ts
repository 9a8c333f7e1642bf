import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import { errors, type Problem } from '@seedha/api';
import { limits } from '@seedha/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { AppError } from '../app-error';

const PROBLEM_TYPE = 'application/problem+json';

function asAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const status =
    error instanceof HttpException
      ? error.getStatus()
      : ((error as { statusCode?: number }).statusCode ?? 500);
  if (status === 404) return new AppError('not_found');
  if (status === 413) return new AppError('too_large', { limit: limits.jsonBytes });
  return new AppError(status >= 400 && status < 500 ? 'bad_request' : 'internal');
}

/** Logs what is our fault, and tells the caller no more than the code. */
export function toProblem(error: unknown, request: FastifyRequest): Problem {
  const { code, details } = asAppError(error);
  if (code === 'internal') request.log.error({ err: error }, 'A request failed');
  const [status, title] = errors[code];
  return { title, status, code, requestId: request.id, ...details };
}

export function sendProblem(error: unknown, request: FastifyRequest, response: FastifyReply): void {
  const problem = toProblem(error, request);
  if (problem.retryAfterSeconds) response.header('retry-after', problem.retryAfterSeconds);
  void response.status(problem.status).type(PROBLEM_TYPE).send(problem);
}

@Catch()
export class ProblemFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    sendProblem(error, http.getRequest(), http.getResponse());
  }
}
