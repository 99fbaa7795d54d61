import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { accessSync, constants } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import type { Ports } from '@/dev/ports';

/** Browsers and `fetch` refuse these ports, which a round `PORT_OFFSET` can produce. */
const BLOCKED_PORTS = [6000, 10080];

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** Resolves `command`, a name or an absolute path, against `PATH`. */
function findExecutable(command: string): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(path.delimiter)
    .map((directory) => path.resolve(directory, command))
    .find(isExecutable);
}

export function assertEmulatorPrerequisites(): void {
  // macOS has a `java` launcher on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java is not on PATH: install a JDK for the Firestore emulator.',
    );
  }
  if (!findExecutable('firebase')) {
    throw new Error(
      'The Firebase CLI is not on PATH: run "npm install -g firebase-tools".',
    );
  }
}

export async function assertPortsAvailable(
  ports: Partial<Ports>,
  host: string,
): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (BLOCKED_PORTS.includes(port)) {
      throw new Error(
        `Port ${port} (${name}) is blocked by browsers: set another PORT_OFFSET.`,
      );
    }
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch(({ code }) => {
      throw new Error(
        `Port ${port} (${name}) is unavailable (${code}): stop the process that uses it, or set PORT_OFFSET.`,
      );
    });
    await once(server.close(), 'close');
  }
}

/** Returns the browser for the tests: `CHROMIUM_PATH`, or the first one on `PATH`. */
export function getChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const commands = configuredPath
    ? [configuredPath]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = commands.map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found as ${commands.join(', ')}: install it, or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}
