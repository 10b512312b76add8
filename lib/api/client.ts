import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ERRORS } from '@/constants/strings/errors';
import { REFUSALS, type ErrorBody, type ErrorCode } from '@/contract/errors';
import { createSignal } from '@/lib/signal';
import { serverUrl } from './address';

const TIMEOUT_MS = 10_000;

export type FailureCode = ErrorCode | 'offline';

export class ApiError extends Error {
  constructor(readonly code: FailureCode) {
    super(code);
    this.name = 'ApiError';
  }
}

export function failureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'unavailable';
}

/** What to tell the reader, in Korean. */
export function failureText(error: unknown): string {
  return ERRORS[failureCode(error)];
}

/** Whether the latest call reached our server. */
export const serverAnswers = createSignal(true);

interface Credentials {
  /** May wait, while the saved session is being read. */
  token: () => string | null | Promise<string | null>;
  /** Called with the token that the server refused, or null if none was sent. */
  onUnauthorized: (token: string | null) => void;
}

let credentials: Credentials | undefined;

export function setCredentials(next: Credentials): void {
  credentials = next;
}

const http = axios.create({
  baseURL: serverUrl(''),
  timeout: TIMEOUT_MS,
  validateStatus: null,
});

/** Null for a success. A proxy's error page or a Wi-Fi login page is not our server answering. */
function failureOf({ status, data }: AxiosResponse<unknown>): FailureCode | null {
  if (status < 300) return typeof data === 'string' && data !== '' ? 'offline' : null;
  const code = (data as Partial<ErrorBody> | null)?.code;
  if (typeof code !== 'string') return 'offline';
  return Object.hasOwn(REFUSALS, code) ? code : 'unavailable';
}

async function call<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  const token = (await credentials?.token()) ?? null;
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const response = await http.request<Reply>({ ...config, headers }).catch((error: unknown) => {
    if (axios.isCancel(error)) throw error;
    return null;
  });

  const failure = response ? failureOf(response) : 'offline';
  serverAnswers.set(failure !== 'offline');
  if (response && !failure) return response.data;
  if (failure === 'sign_in_required') credentials?.onUnauthorized(token);
  throw new ApiError(failure ?? 'offline');
}

/** Each call resolves with the reply's body, or rejects with an `ApiError`. */
export const api = {
  get: <Reply>(url: string, params?: object, signal?: AbortSignal): Promise<Reply> =>
    call({ method: 'GET', url, params, signal }),
  post: <Reply>(url: string, data?: object): Promise<Reply> => call({ method: 'POST', url, data }),
  put: <Reply>(url: string, data?: object): Promise<Reply> => call({ method: 'PUT', url, data }),
  delete: <Reply>(url: string, data?: object): Promise<Reply> =>
    call({ method: 'DELETE', url, data }),
};
