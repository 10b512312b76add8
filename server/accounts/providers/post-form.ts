const TIMEOUT_MS = 5000;

/** A provider's refusal. It keeps only the code: the rest of a reply may repeat a secret. */
export class ProviderError extends Error {
  constructor(
    status: number,
    readonly reason: unknown,
  ) {
    super(`The provider answered ${status} (${String(reason ?? 'no code')})`);
  }
}

/** Posts the fields that are set, and returns the JSON reply, which may be empty. */
export async function postForm(
  url: string,
  fields: Record<string, string | undefined>,
  headers: Record<string, string> = {},
): Promise<Record<string, unknown>> {
  const given = Object.entries(fields).filter((field): field is [string, string] => !!field[1]);
  const response = await fetch(url, {
    method: 'POST',
    headers,
    body: new URLSearchParams(given),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const reply = Object(await response.json().catch(() => ({}))) as Record<string, unknown>;
  if (response.ok) return reply;
  throw new ProviderError(response.status, reply.error_code ?? reply.code ?? reply.error);
}
