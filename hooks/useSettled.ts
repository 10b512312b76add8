import { useEffect, useState } from 'react';

/** The value once it has stayed the same for a while, and undefined until then. */
export function useSettled<Value>(value: Value, delayMs: number): Value | undefined {
  const [settled, setSettled] = useState<Value>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled === value ? value : undefined;
}
