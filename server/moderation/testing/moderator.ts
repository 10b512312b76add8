import { httpClient } from '@/server/testing/client';
import type { TestServer } from '@/server/testing/server';
import { addModerator } from '../accounts';

/** Signs in, and gives the session's cookie and a client whose paths start after /moderator/api. */
export async function signInModerator(url: string, name: string, password: string) {
  const reply = await httpClient(url).post('/moderator/api/session', { name, password });
  if (reply.status !== 200) throw new Error(`${name} was not signed in: ${reply.status}`);
  const cookie = reply.headers.get('set-cookie')!.split(';')[0]!;
  return { name, password, cookie, ...httpClient(`${url}/moderator/api`, { cookie }) };
}

export async function newModerator(server: TestServer, name = 'minji') {
  return signInModerator(server.url, name, await addModerator(server.context, name));
}
