import type { Context } from '../context';
import { type Database, isRefusedValue } from './database';

/** Larger batches would answer so many requests at once that readers waited behind them. */
const MOST_IN_BATCH = 40;

/** Gives one result for each input, in order. An Error among them refuses that input alone. */
type Work<Input, Output> = (context: Context, inputs: Input[]) => Promise<(Output | Error)[]>;

interface Options<Input> {
  /** Inputs with one key never share a batch, and keep their order: a member's writes, say. */
  keyOf?: (input: Input) => string;
  most?: number;
}

interface Call<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Makes one call of many. A lone call runs at once, and those that arrive meanwhile go together in
 * the next batch, so a crowd costs one connection and one commit at a time. A call never joins a
 * batch that has begun, so it sees all that was committed before it.
 */
export function batched<Input, Output>(
  work: Work<Input, Output>,
  { keyOf, most = MOST_IN_BATCH }: Options<Input> = {},
): (context: Context, input: Input) => Promise<Output> {
  type Calls = Call<Input, Output>[];
  const queues = new WeakMap<Database, Calls>();

  function takeBatch(queue: Calls): Calls {
    const batch: Calls = [];
    const keys = new Set<unknown>();
    for (let at = 0; at < queue.length && batch.length < most;) {
      const key = keyOf ? keyOf(queue[at]!.input) : queue[at];
      if (keys.has(key)) at += 1;
      else batch.push(...queue.splice(at, 1));
      keys.add(key);
    }
    return batch;
  }

  async function settle(context: Context, batch: Calls): Promise<void> {
    try {
      const inputs = batch.map(({ input }) => input);
      (await work(context, inputs)).forEach((result, at) =>
        result instanceof Error ? batch[at]!.reject(result) : batch[at]!.resolve(result),
      );
    } catch (error) {
      // An input that the database refuses must not fail its neighbours.
      if (batch.length > 1 && isRefusedValue(error)) {
        for (const call of batch) await settle(context, [call]);
      } else for (const call of batch) call.reject(error);
    }
  }

  async function drain(context: Context, queue: Calls): Promise<void> {
    queues.set(context.db, queue);
    while (queue.length > 0) await settle(context, takeBatch(queue));
    queues.delete(context.db);
  }

  return (context, input) =>
    new Promise((resolve, reject) => {
      const call = { input, resolve, reject };
      const queue = queues.get(context.db);
      if (queue) queue.push(call);
      else void drain(context, [call]);
    });
}

/** For a read that a crowd asks alike, such as a thread's first page: each key is read once. */
export function sharedRead<Input, Output>(
  read: (context: Context, input: Input) => Promise<Output>,
): (context: Context, input: Input) => Promise<Output> {
  return batched<Input, Output>(
    (context, inputs) => {
      const reads = new Map<string, Promise<Output | Error>>();
      return Promise.all(
        inputs.map((input) => {
          const key = JSON.stringify(input);
          if (!reads.has(key))
            reads.set(
              key,
              read(context, input).catch((error: Error) => error),
            );
          return reads.get(key)!;
        }),
      );
    },
    { most: 10 * MOST_IN_BATCH },
  );
}
