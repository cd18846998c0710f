import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { pino, type DestinationStream } from 'pino';

export type Log = FastifyBaseLogger;

const EMAIL = /[^\s<>"'(),;:@]{1,64}@[\w.-]+/g;

/** Drizzle's messages list a query's parameters, and PostgreSQL's quote the values at fault. */
function safeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  if (error instanceof pg.DatabaseError) return error.message.replace(/".*"/s, '"…"');
  return error.message.replace(EMAIL, '[email]');
}

/** Copies only known properties, since errors carry such things as rows, requests and recipients. */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  const [, frames] = error.stack?.split(`${error.message}\n`) ?? [];
  return {
    type: error.constructor.name,
    message: safeMessage(error),
    code,
    constraint,
    stack: frames,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export const createLog = (level: string, destination?: DestinationStream): Log =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeError, error: describeError, req: () => undefined, res: () => undefined },
      hooks: {
        // Given an error and no message, pino would copy the error's own message into the line.
        logMethod(values, write) {
          if (typeof values[0] === 'object' && values[1] === undefined) write.call(this, values[0], 'Unexpected error');
          else write.apply(this, values);
        },
      },
    },
    destination,
  );
