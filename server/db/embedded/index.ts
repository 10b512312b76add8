import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { Duplex } from 'node:stream';
import type { Worker } from 'node:worker_threads';
import { messageOf } from '@/server/operator-error';
import { startThread } from '@/server/threads';
import type { Connection } from '../database';
import { openPool } from '../pool';
import { createDatabase, databaseFolder, diskTrouble, lockFolder } from './folder';

/** What the PostgreSQL driver takes for a socket, so that both engines are read by one driver. */
function socketTo(thread: Worker): Duplex {
  const pass = (reply: Uint8Array): void => {
    if (reply.length > 0) socket.push(Buffer.from(reply.buffer, reply.byteOffset, reply.length));
  };
  const socket = new Duplex({
    read: () => undefined,
    writev(parts, done) {
      // A copy, since posting a view of Buffer's shared pool would clone all of the pool.
      thread.postMessage(new Uint8Array(Buffer.concat(parts.map(({ chunk }) => chunk as Buffer))));
      done();
    },
    final: () => void socket.destroy(),
  });
  thread.on('message', pass);
  socket.once('close', () => thread.off('message', pass));
  const nothing = (): void => undefined;
  const connect = (): void => process.nextTick(() => socket.emit('connect'));
  return Object.assign(socket, { connect, setNoDelay: nothing, ref: nothing, unref: nothing });
}

/**
 * After a panic, such as a failed write to its log, PostgreSQL's next query never returns. Like a
 * server of its own it must end, and recover from the log at the next start.
 */
function exitWith(cause: unknown): never {
  console.error(
    `The database in DATA_DIR stopped: ${messageOf(cause)}. Mend the disk and start again.`,
  );
  process.exit(1);
}

async function startDatabaseThread(dataDir: string): Promise<Worker> {
  const trouble = diskTrouble(dataDir);
  if (trouble) throw new Error(trouble);
  if (!existsSync(databaseFolder(dataDir))) await createDatabase(databaseFolder(dataDir));
  const thread = startThread('database', { workerData: dataDir });
  await once(thread, 'message');
  return thread.on('error', exitWith);
}

export async function openEmbedded(dataDir: string): Promise<Connection> {
  const unlock = lockFolder(dataDir);
  let thread: Worker | undefined;
  const stop = async (): Promise<void> => {
    thread?.postMessage(null);
    if (thread) await once(thread, 'exit');
    unlock();
  };
  try {
    const started = (thread = await startDatabaseThread(dataDir));
    const pool = await openPool(
      {
        ...{ user: 'postgres', database: 'postgres', ssl: false },
        ...{ max: 1, idleTimeoutMillis: 0, stream: () => socketTo(started) },
      },
      (error) => error.severity === 'PANIC' && exitWith(error),
    );
    return {
      db: pool.db,
      relay: null,
      writeTrouble: () => diskTrouble(dataDir) ?? pool.writeTrouble(),
      close: () => pool.close().finally(stop),
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
