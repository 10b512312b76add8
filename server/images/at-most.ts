export type Limited = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Lets so many pieces of work run at once. The others wait, in the order in which they came. */
export function atMost(count: number): Limited {
  let free = count;
  const waiting: (() => void)[] = [];
  return async (work) => {
    if (free > 0) free -= 1;
    else await new Promise<void>((start) => waiting.push(start));
    try {
      return await work();
    } finally {
      const next = waiting.shift();
      if (next) next();
      else free += 1;
    }
  };
}
