/** A fault that the operator can mend. The command prints its message alone, with no stack. */
export class OperatorError extends Error {}

export function messageOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A failed query's own message lists its values, which may be tokens or what members wrote.
  if ('query' in error && error.cause) return messageOf(error.cause);
  const message = error.message || (error as NodeJS.ErrnoException).code || error.name;
  return error.cause ? `${message}: ${messageOf(error.cause)}` : message;
}
