/** Prints a video's form check as JSON: `npm run -s analyze:video -- FILE LIFT`. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { TRACKED_LIFTS } from '../../src/domain/types';
import { REPOSITORY_ROOT } from './commands';

const [videoPath, lift] = process.argv.slice(2);
if (videoPath === undefined || lift === undefined) {
  console.error(`Usage: npm run -s analyze:video -- FILE <${TRACKED_LIFTS.join('|')}>`);
  process.exit(2);
}

// npm runs scripts in the repository root, and sets INIT_CWD to where it was called.
const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', videoPath);
const { status, error } = spawnSync(
  'poetry',
  ['run', 'python', '-m', 'dev.analyze_video', absolutePath, lift],
  { cwd: path.join(REPOSITORY_ROOT, 'server'), stdio: 'inherit' },
);
if (error) throw error;
process.exitCode = status ?? 1;
