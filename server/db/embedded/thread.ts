// The embedded database's own thread. It answers PostgreSQL's wire protocol, and null ends it.
import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { tryLock, unlock, waitForLock } from 'fs-native-extensions';
import { startEngine } from './engine';
import { databaseFolder, openTurnstile } from './folder';

const port = parentPort!;
const dataDir = workerData as string;
const turnstile = openTurnstile(dataDir);

async function inTurn<Result>(work: () => Result): Promise<Awaited<Result>> {
  if (!tryLock(turnstile)) await waitForLock(turnstile);
  try {
    return await work();
  } finally {
    unlock(turnstile);
  }
}

const engine = await inTurn(() => startEngine(databaseFolder(dataDir)));
port.postMessage('ready');
for await (const [request] of on(port, 'message') as AsyncIterable<[Uint8Array | null]>) {
  if (request === null) break;
  port.postMessage(await inTurn(() => engine.execProtocolRawSync(request)));
}
await inTurn(() => engine.close());
port.close();
