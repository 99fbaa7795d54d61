import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { LOOPBACK_HOST, PROJECT_ID, type Ports } from '@/dev/ports';
import { buildFunctions, type BuildOptions } from './buildFunctions';
import { exitWithError, logError, startProcess } from './lifecycle';
import { getOutputDirectory, ROOT_DIRECTORY } from './paths';

const READY_PATTERN = /All emulators ready/;
const ERROR_PATTERN = /^(⬢ +(functions|firestore)|Error:)|"severity":"ERROR"/;

export interface EmulatorOptions extends BuildOptions {
  /** The address that Auth, Firestore and Functions listen on. */
  host: string;
  ports: Ports;
}

function createFirebaseConfig({ host, ports }: EmulatorOptions) {
  return {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Tests isolate their data under project IDs of their own.
      singleProjectMode: false,
    },
  };
}

async function writeJson(filePath: string, value: unknown): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value, null, 2));
}

/** Starts the Auth, Firestore and Functions emulators and resolves once they are ready. */
export async function startEmulators(options: EmulatorOptions): Promise<void> {
  const outputDirectory = getOutputDirectory();
  const logPath = path.join(outputDirectory, 'emulators.log');
  await buildFunctions(path.join(outputDirectory, 'functions'), options);
  await writeJson(
    path.join(outputDirectory, 'firebase.json'),
    createFirebaseConfig(options),
  );
  // A private CLI profile keeps the developer's Google login out of the
  // emulators, and a fresh `motd` stops the CLI from requesting its news.
  await writeJson(
    path.join(outputDirectory, 'configstore/firebase-tools.json'),
    {
      motd: { fetched: Date.now() },
    },
  );

  const child = startProcess(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      // Runs every function in one process; the default is a process per function and request.
      `--inspect-functions=${options.ports.inspector}`,
    ],
    {
      cwd: outputDirectory,
      env: {
        ...process.env,
        XDG_CONFIG_HOME: outputDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
      stdio: ['ignore', 'pipe', 'pipe'],
      // Keeps Ctrl-C from reaching the CLI twice: a second SIGINT orphans its Java process.
      detached: true,
    },
  );
  child.on('exit', () =>
    exitWithError(`The emulators exited; see ${logPath}.`),
  );

  const logStream = createWriteStream(logPath);
  await new Promise<void>((resolve) => {
    for (const input of [child.stdout!, child.stderr!]) {
      createInterface({ input }).on('line', (styledLine) => {
        const line = stripVTControlCharacters(styledLine);
        logStream.write(`${line}\n`);
        if (ERROR_PATTERN.test(line)) logError(line);
        if (READY_PATTERN.test(line)) resolve();
      });
    }
  });
}
