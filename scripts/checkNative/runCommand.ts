import { execFileSync } from 'node:child_process';

/** Returns stdout. A non-zero exit code throws an error that includes stderr. */
export function runCommand(command: string, args: string[], workingDirectory = '.'): string {
  return execFileSync(command, args, { cwd: workingDirectory, encoding: 'utf8', stdio: 'pipe' });
}
