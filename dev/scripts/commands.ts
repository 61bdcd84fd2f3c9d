import type { ConcurrentlyCommandInput } from 'concurrently';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const PREVIEW_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/preview');

type Environment = Record<string, string>;
type Command = Exclude<ConcurrentlyCommandInput, string>;

/** Describes `python -m <moduleAndArguments>` in the server's virtual environment. */
export function createPythonCommand(
  name: string,
  moduleAndArguments: string,
  environment: Environment = {},
): Command {
  return {
    name,
    command: `poetry run python -m ${moduleAndArguments}`,
    cwd: path.join(REPOSITORY_ROOT, 'server'),
    env: { PYTHONUNBUFFERED: '1', ...environment },
  };
}

/** Describes `expo start <options>` for the Expo project in `directory`. */
export function createMetroCommand(
  name: string,
  directory: string,
  options: string,
  environment: Environment = {},
): Command {
  return {
    name,
    command: `npx expo start ${options}`,
    cwd: directory,
    // Metro needs neither an Expo account nor Expo's servers.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  };
}
