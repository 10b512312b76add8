import type { ChangeName } from '@/contract/changes';
import { type ServerMessage, SOCKET_LIMITS } from '@/contract/live';
import type { Context } from '@/server/context';
import type { Api } from '@/server/http/api';
import { audienceOf, EVERYONE, MODERATORS } from '@/server/live/changes';
import { moderatorForToken } from '../sessions';
import { COOKIE } from './guard';

const isForConsole = (name: ChangeName): boolean =>
  [EVERYONE, MODERATORS].includes(audienceOf(name));

/** Tells an open console what has changed, for as long as its session lasts. */
export function changeSocket(api: Api, context: Context): void {
  api.get('/changes', { websocket: true, schema: { hide: true } }, (socket, { cookies }) => {
    function send(message: ServerMessage): void {
      if (socket.bufferedAmount > SOCKET_LIMITS.backlogBytes) socket.terminate();
      else socket.send(JSON.stringify(message));
    }
    const stopHearing = context.events.on('changed', (changed) => {
      const names = changed.filter(isForConsole);
      if (names.length > 0) send({ type: 'changed', names });
    });
    const heartbeat = setInterval(() => {
      moderatorForToken(context, cookies[COOKIE]!).then(
        () => send({ type: 'heartbeat' }),
        () => socket.close(),
      );
    }, SOCKET_LIMITS.heartbeatSeconds * 1000).unref();

    socket.on('close', () => {
      stopHearing();
      clearInterval(heartbeat);
    });
  });
}
