import { followChanges } from '@/contract/follow-changes';
import { type ServerMessage, SOCKET_LIMITS } from '@/contract/live';
import { API } from './api';
import { queryClient } from './queries';

const RETRY_MS = 3000;
const SILENCE_MS = SOCKET_LIMITS.heartbeatSeconds * 2 * 1000;

/** Reads each list again when what it follows has changed. Returns a function that stops. */
export function keepListsCurrent(): () => void {
  const follower = followChanges(queryClient);
  let socket: WebSocket;
  /** The watchdog while there is a socket, and the next attempt while there is none. */
  let timer: number;

  function after(delay: number, action: () => void): void {
    window.clearTimeout(timer);
    timer = window.setTimeout(action, delay);
  }

  function hangUp(): void {
    window.clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function startOver(): void {
    hangUp();
    // A browser does not say why a socket was refused. Reading a list does.
    follower.missed();
    after(RETRY_MS, connect);
  }

  function connect(): void {
    socket = new WebSocket(`${window.location.origin.replace(/^http/, 'ws')}${API}/changes`);
    after(SILENCE_MS, startOver);
    socket.onopen = follower.missed;
    socket.onclose = startOver;
    socket.onmessage = ({ data }) => {
      after(SILENCE_MS, startOver);
      const message = JSON.parse(String(data)) as ServerMessage;
      if (message.type === 'changed') follower.changed(message.names);
    };
  }

  connect();
  return hangUp;
}
