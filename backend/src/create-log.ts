import { pino, type Logger } from 'pino';

export function createLog(level: string): Logger {
  return pino({
    level,
    // pg and HTTP errors carry the values they were given, which may be a phone number or a code.
    serializers: { err: (error: Error) => ({ type: error.name, stack: error.stack }) },
  });
}
