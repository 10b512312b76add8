import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino, stdSerializers } from 'pino';
import { messageOf } from './operator-error';

function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { message: messageOf(error), query: error.query };
  return error instanceof Error ? stdSerializers.err(error) : { message: messageOf(error) };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: serializeError },
    },
    destination,
  );
}
