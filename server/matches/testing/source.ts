import { once } from 'node:events';
import { createServer } from 'node:http';
import { scriptedMatch } from '@/server/sample/match-script';

export const KICKOFF = '2027-01-09T15:00:00.000Z';

/** Arsenal v Wolves as API-Football tells of it, `played` minutes after `KICKOFF`. */
export function fixtureReply(played: number, changes = {}, detailed = true) {
  const fixture = { id: 77, season: 2026, homeName: 'Arsenal', awayName: 'Wolves' };
  const match = scriptedMatch({ ...fixture, kickoffAt: new Date(KICKOFF) }, played, detailed);
  return { errors: [], response: [{ ...match, ...changes }] };
}

export const withStatus = (short: string, date = KICKOFF) => ({
  fixture: { id: 77, date, status: { short, elapsed: 60 } },
});

/** As a reply, it leaves the call unanswered. */
export const SILENCE = Symbol('silence');

/** A fixture source on loopback. It answers every call with `reply`, and keeps the requests. */
export async function startSource() {
  const source = { url: '', status: 200, reply: {} as unknown, requests: [], stop: () => {} };
  const server = createServer((request, response) => {
    source.requests.push(request);
    const { status, reply } = source;
    if (reply === SILENCE) return;
    response.writeHead(status).end(typeof reply === 'string' ? reply : JSON.stringify(reply));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  source.url = `http://127.0.0.1:${server.address().port}`;
  source.stop = () => void server.close().closeAllConnections();
  return source;
}
