import { spawnSync } from 'node:child_process';

/** Runs a shell command, and exits with its status when it fails. */
export function runCommand(command: string): void {
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

/** Returns a shell command that runs `command` in server/, in its virtual environment. */
export function buildServerCommand(command: string): string {
  return `poetry -C server run ${command}`;
}
