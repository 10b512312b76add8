import websocket from '@fastify/websocket';
import { type ServerMessage, SOCKET_LIMITS, topicOf } from '@/contract/live';
import { bearerToken } from '../accounts/guards';
import type { Context } from '../context';
import type { Events } from '../events';
import type { Api } from '../http/api';
import type { ReplyCache } from '../http/reply-cache';
import { Broadcaster } from './broadcaster';
import { audienceOf, EVERYONE } from './changes';
import { relayCommentCounts } from './comment-counts';
import { LiveSession, memberTopic } from './session';

function relayEvents(events: Events, broadcaster: Broadcaster, cache: ReplyCache): void {
  events.on('news.arrived', async (item) => {
    await cache.caughtUp();
    broadcaster.send(EVERYONE, { type: 'new.items', count: 1, items: [item] });
  });
  events.on('changed', async (names) => {
    await cache.caughtUp();
    for (const name of names)
      broadcaster.send(audienceOf(name), { type: 'changed', names: [name] });
  });
  for (const type of ['reaction.counts', 'poll.tally', 'score', 'chat.message'] as const) {
    events.on(type, (payload) =>
      broadcaster.send(topicOf(payload), { type, ...payload } as ServerMessage),
    );
  }
  events.on('push', ({ userIds, message }) => {
    for (const id of userIds) broadcaster.send(memberTopic(id), { type: 'push', ...message });
  });
}

export async function liveRoutes(api: Api, context: Context, cache: ReplyCache): Promise<void> {
  const broadcaster = new Broadcaster();
  relayEvents(context.events, broadcaster, cache);
  const stopCounting = relayCommentCounts(context, broadcaster);

  const dropAll = (): void => api.websocketServer.clients.forEach((client) => client.terminate());
  // Writing to a peer that has vanished is also how its connection is found out and freed.
  const heartbeat = setInterval(
    () => broadcaster.send(EVERYONE, { type: 'heartbeat' }),
    SOCKET_LIMITS.heartbeatSeconds * 1000,
  ).unref();

  await api.register(websocket, {
    options: { maxPayload: SOCKET_LIMITS.frameBytes, autoPong: false },
    errorHandler: (_error, socket) => socket.terminate(),
    preClose: async () => {
      clearInterval(heartbeat);
      stopCounting();
      dropAll();
    },
  });
  // Clients fetch what they missed when they reconnect.
  context.events.on('gap', dropAll);

  api.get('/live', { websocket: true, schema: { hide: true } }, (webSocket, request) => {
    const session = new LiveSession(context, broadcaster, {
      webSocket,
      stream: request.raw.socket,
    });
    const token = bearerToken(request);
    if (token) session.enqueue({ type: 'auth', token });
    webSocket.on('message', (frame) => session.receive(String(frame)));
    webSocket.on('ping', (data) => session.answerPing(data));
    webSocket.on('close', () => session.end());
  });
}
