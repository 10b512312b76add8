import type { ErrorBody, FieldFaultBody } from '@/contract/errors';

export const API = '/moderator/api';
const TIMEOUT_MS = 30_000;

export type FailureCode = (ErrorBody | FieldFaultBody)['code'] | 'offline';

export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    /** The form field at fault, if one is. */
    readonly field?: string,
  ) {
    super(code);
  }
}

export async function call<Reply = void>(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  url: string,
  body?: object,
): Promise<Reply> {
  const response = await fetch(url, {
    method,
    headers: body && { 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => {
    throw new Failure('offline');
  });
  if (response.status === 204) return undefined as Reply;
  const reply: unknown = await response.json().catch(() => {
    throw new Failure('unavailable');
  });
  if (response.ok) return reply as Reply;
  const { code = 'unavailable', field } = reply as Partial<FieldFaultBody>;
  throw new Failure(code, field);
}
