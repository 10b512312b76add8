import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Calls a server over HTTP. Each call gives `{ status, body, headers }`. */
export function httpClient(url: string, headers: Record<string, string> = {}) {
  const call = (method: string) => async (path: string, body?: unknown) => {
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: body === undefined ? headers : { ...headers, 'content-type': 'application/json' },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  };
  return { get: call('GET'), post: call('POST'), put: call('PUT'), delete: call('DELETE') };
}

/** Asks until `check` gives something truthy, and returns that. */
export async function eventually<Result>(
  check: () => Result | Promise<Result>,
  what = String(check),
  patienceMs = 30_000,
) {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    const result = await check();
    if (result) return result;
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}`);
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
}

/** A socket on /live that keeps what it hears. */
export async function openSocket(url: string, token?: string) {
  const webSocket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const heard: ReturnType<typeof JSON.parse>[] = [];
  webSocket.on('message', (frame) => heard.push(JSON.parse(String(frame))));
  await once(webSocket, 'open');
  webSocket.on('error', () => undefined);

  const send = (message: object) => webSocket.send(JSON.stringify(message));
  /** Takes the earliest message of a type out of `heard`, waiting for one if need be. */
  const next = (type: string) =>
    eventually(() => {
      const index = heard.findIndex((message) => message.type === type);
      return index >= 0 && heard.splice(index, 1)[0];
    }, `a ${type} message`);
  const subscribe = (subject: object) => {
    send({ type: 'subscribe', ...subject });
    return next('subscribed');
  };
  if (token) send({ type: 'auth', token });
  return { webSocket, heard, send, next, subscribe, close: () => webSocket.terminate() };
}
