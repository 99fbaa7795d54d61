import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { setLogLevel } from 'firebase/firestore';
import { SIGN_IN_ACCOUNTS } from '@/dev/demoAccounts';
import { getPorts, LOOPBACK_HOST } from '@/dev/ports';
import { createPeerRouter } from '@/dev/seed/createPeerRouter';
import { seedDemoData } from '@/dev/seed/seedDemoData';
import { simulateFriends } from '@/dev/seed/simulateFriends';
import { formatFriendCode } from '@/domain/codes';
import { SECOND_MS } from '@/domain/time';
import { sweepSpaces } from '@/functions/src/spaces/sweepSpaces';
import { getAdmin } from './admin';
import { logError, runProcess, runScript } from './lifecycle';
import { assertPortsAvailable } from './prerequisites';
import { startBackend } from './startBackend';

const SWEEP_INTERVAL_MS = 10 * SECOND_MS;
const SIMULATION_INTERVAL_MS = 3 * SECOND_MS;

/** Runs `task` until the script exits; a failure is logged and the loop continues. */
async function repeatTask(task: () => Promise<unknown>, intervalMs: number) {
  for (;;) {
    await task().catch(logError);
    await sleep(intervalMs);
  }
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface)
    throw new Error(
      'This machine has no IPv4 network address: set PUBLIC_HOST.',
    );
  return lanInterface.address;
}

function runMetro(port: number, isLan: boolean, voice: string): Promise<void> {
  return runProcess(
    'expo',
    ['start', 'dev', `--port=${port}`, isLan ? '--lan' : '--localhost'],
    {
      env: {
        ...process.env,
        EXPO_PUBLIC_VOICE: voice,
        REACT_NATIVE_PACKAGER_HOSTNAME: process.env.PUBLIC_HOST,
        // Stops the Expo CLI from downloading its standalone debugger at start-up.
        // It also turns off the CLI's QR code and key commands.
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
}

runScript(async () => {
  const { values: flags } = parseArgs({
    options: {
      'no-metro': { type: 'boolean', default: false },
      'no-seed': { type: 'boolean', default: false },
      lan: { type: 'boolean', default: false },
      voice: { type: 'string', default: 'fake' },
    },
  });
  const ports = getPorts();
  const host = flags.lan ? '0.0.0.0' : LOOPBACK_HOST;
  if (flags.lan) process.env.PUBLIC_HOST ??= getLanAddress();
  const hasMetro = !flags['no-metro'];
  if (hasMetro) await assertPortsAvailable({ app: ports.app }, host);

  console.log('Starting the Firebase emulators…');
  const controlServer = await startBackend({
    host,
    isWatching: true,
    onMail: ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`),
  });
  const sweepLoop = repeatTask(
    () => sweepSpaces(getAdmin().firestore, Date.now()),
    SWEEP_INTERVAL_MS,
  );

  if (!flags['no-seed']) {
    // Each simulated client would log its closed stream when the emulator stops.
    setLogLevel('silent');
    console.log('Seeding the demo data…');
    const simulatedUsers = await seedDemoData();
    controlServer.use(createPeerRouter(simulatedUsers));
    void repeatTask(
      () => simulateFriends(simulatedUsers),
      SIMULATION_INTERVAL_MS,
    );
    const addresses = SIGN_IN_ACCOUNTS.map(
      ({ userId }) => `${userId}@example.com`,
    );
    const friendCodes = simulatedUsers
      .slice(-3)
      .map(
        (user) => `${formatFriendCode(user.friendCode)} (${user.displayName})`,
      );
    console.log(`Demo accounts: ${addresses.join(', ')}`);
    console.log(`Friend codes that accept requests: ${friendCodes.join(', ')}`);
  }

  console.log(
    `Backend ready: Auth ${ports.auth}, Firestore ${ports.firestore}, Functions ${ports.functions}. Ctrl-C stops everything.`,
  );
  if (!hasMetro) return sweepLoop;
  if (flags.lan)
    console.log('Anyone on this network can read and write the emulators.');
  console.log(
    `Open the app at http://${process.env.PUBLIC_HOST ?? 'localhost'}:${ports.app}`,
  );
  await runMetro(ports.app, flags.lan, flags.voice);
});
