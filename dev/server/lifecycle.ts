import {
  spawn,
  type ChildProcess,
  type SpawnOptions,
} from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';

/** Turns off the update checks, telemetry and credential discovery of the CLIs and SDKs. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

const children = new Set<ChildProcess>();
let isExiting = false;

/** Starts a child process, which is stopped before this script exits. */
export function startProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptions = {},
): ChildProcess {
  if (isExiting)
    throw new Error(`"${command}" was not started: the script is exiting.`);
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    ...options,
  });
  children.add(child);
  child.on('exit', () => children.delete(child));
  child.on('error', (error) => {
    children.delete(child);
    void exitWithError(error);
  });
  return child;
}

/** Runs a command to its end, and rejects unless its exit code is 0. */
export async function runProcess(
  command: string,
  commandArguments: string[],
  options?: SpawnOptions,
): Promise<void> {
  const child = startProcess(command, commandArguments, options);
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(
      `"${command}" exited with ${signal ?? `code ${exitCode}`}.`,
    );
  }
}

async function exitScript(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  await Promise.all(
    [...children].map((child) => {
      child.kill('SIGINT');
      return once(child, 'exit');
    }),
  );
  process.exit(exitCode);
}

/** Prints the message of `error`, unless the script is already exiting. */
export function logError(error: unknown): void {
  if (isExiting) return;
  console.error(error instanceof Error ? error.message : error);
}

/** Prints `error`, stops every child process and exits with code 1. */
export function exitWithError(error: unknown): Promise<void> {
  logError(error);
  return exitScript(1);
}

/** Runs `main`, and stops every child process once it settles or a signal arrives. */
export function runScript(main: () => Promise<void>): void {
  Object.assign(process.env, OFFLINE_ENVIRONMENT);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exitScript(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', (error) => exitWithError(error.stack));
  main().then(() => exitScript(0), exitWithError);
}
