import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { type ErrorBody, type ErrorCode, REFUSALS } from '@/contract/errors';
import { sqlState } from '../db/database';

/** A request that the rules turn down. Throw it from any route or socket handler. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = REFUSALS[code].message,
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message };
  }
}

/** The row, or a 404. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw new Refusal('not_found');
  return row;
}

/** PostgreSQL's codes for text that holds a NUL or half a surrogate pair. */
const UNSTORABLE_TEXT = ['22021', '22P05'];

/** What the caller is told of an error; null when the fault is the server's. */
export function refusalFor(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  if (UNSTORABLE_TEXT.includes(sqlState(error) ?? '')) {
    return new Refusal('bad_request', 'The text holds a character that cannot be stored');
  }
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new Refusal('too_large');
  return statusCode < 500 ? new Refusal('bad_request', message) : null;
}

export function replyWithError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  if (!refusal)
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  const { code, body } = refusal ?? new Refusal('unavailable');
  void reply.status(REFUSALS[code].status).send(body);
}
