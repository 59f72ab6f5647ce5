import { execFile } from 'node:child_process';
import { promisify, stripVTControlCharacters } from 'node:util';

const ANSWER_WITHIN_MS = 8000;

/** Returns the Expo account that is signed in, or null if there is none or Expo cannot be reached. */
export async function findExpoAccount(): Promise<string | null> {
  try {
    const { stdout } = await promisify(execFile)('expo', ['whoami'], {
      env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
      timeout: ANSWER_WITHIN_MS,
      // Expo exits with 0 on SIGTERM, which would look like an answer.
      killSignal: 'SIGKILL',
    });
    return stripVTControlCharacters(stdout).trim().split('\n')[0] || null;
  } catch {
    return null;
  }
}
