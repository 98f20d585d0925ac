import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';
import { isUnavailable } from './db/errors';
import type { Settings } from './settings';

export type Log = Logger;

interface ErrorSummary {
  type: string;
  message: string;
  code?: string;
  stack?: string;
  cause?: ErrorSummary;
}

const MAX_CAUSES = 5;
const DATA_EXCEPTION = /^22...$/;

/** An error's message without the values that drizzle, Postgres or a URL put into it. */
export function safeMessage(error: unknown): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  if (!(error instanceof Error)) return String(error);
  const quotesInput = 'code' in error && DATA_EXCEPTION.test(String(error.code));
  const message = quotesInput ? error.message.replace(/".*"/s, '"…"') : error.message;
  return message.replace(/:\/\/\S*@/g, '://…@');
}

/** What first went wrong, beneath the errors that wrap it. */
function rootMessage(error: unknown): string {
  return error instanceof Error && error.cause ? rootMessage(error.cause) : safeMessage(error);
}

/** Keeps only known fields: libraries hang parameters, rows and credentials on their errors. */
function summarise(error: unknown, depth = 0): ErrorSummary {
  const message = safeMessage(error);
  if (!(error instanceof Error)) return { type: typeof error, message };
  const hasCause = error.cause !== undefined && depth < MAX_CAUSES;
  return {
    type: error.constructor.name,
    message,
    code: 'code' in error ? String(error.code) : undefined,
    stack: error.stack
      ?.replace(error.message, '')
      .match(/^ +at .*/gm)
      ?.join('\n'),
    cause: hasCause ? summarise(error.cause, depth + 1) : undefined,
  };
}

export function createLog(
  settings: Pick<Settings, 'logLevel'>,
  destination?: DestinationStream,
): Log {
  return pino(
    {
      level: settings.logLevel,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: (error: unknown) => summarise(error) },
      hooks: {
        // Given an error and no message, pino would copy the error's raw message into the line.
        logMethod(args, write) {
          if (args.length === 1 && typeof args[0] === 'object') write.call(this, args[0], '');
          else write.apply(this, args);
        },
      },
    },
    destination,
  );
}

/** An error is a fault in the code and comes with its stack. An outage is a warning with its cause. */
export function logFailure(log: Log, err: unknown, message: string, context: object = {}): void {
  if (isUnavailable(err)) log.warn({ ...context, reason: rootMessage(err) }, message);
  else log.error({ ...context, err }, message);
}
