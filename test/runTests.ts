import { getPortOffset, getPorts, LOOPBACK_HOST } from '@/dev/ports';
import { runProcess, runScript } from '@/dev/server/lifecycle';
import {
  assertPortsAvailable,
  getChromiumPath,
} from '@/dev/server/prerequisites';
import { startBackend } from '@/dev/server/startBackend';
import { serveWebExport } from './e2e/support/serveWebExport';

/** Added to `PORT_OFFSET`, so that the tests run beside `npm run dev`. */
const TEST_PORT_OFFSET = 20;

// Usage: runTests.ts all | backend [Jest arguments] | e2e [Playwright arguments]
runScript(async () => {
  const [suite, ...runnerArguments] = process.argv.slice(2);
  const hasEndToEndTests = suite !== 'backend';
  process.env.PORT_OFFSET = String(getPortOffset() + TEST_PORT_OFFSET);
  if (hasEndToEndTests) {
    process.env.CHROMIUM_PATH = getChromiumPath();
    await assertPortsAvailable({ app: getPorts().app }, LOOPBACK_HOST);
  }
  await startBackend({ host: LOOPBACK_HOST, isWatching: false });

  if (suite === 'all') await runProcess('npm', ['run', 'test:unit']);
  if (suite !== 'e2e') {
    // The files share one set of emulators, so they run one at a time.
    await runProcess('jest', [
      ...runnerArguments,
      '--runInBand',
      '--selectProjects=backend',
    ]);
  }
  if (hasEndToEndTests) {
    await serveWebExport();
    await runProcess('playwright', ['test', ...runnerArguments]);
  }
});
