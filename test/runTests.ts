import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { getPortOffset, getPorts, LOOPBACK_HOST } from '@/dev/ports';
import { runProcess, runScript } from '@/dev/server/lifecycle';
import { DEV_DIRECTORY, getOutputDirectory } from '@/dev/server/paths';
import {
  assertPortsAvailable,
  getChromiumPath,
} from '@/dev/server/prerequisites';
import { startBackend } from '@/dev/server/startBackend';

/** Added to `PORT_OFFSET`, so that the tests run beside `npm run dev`. */
const TEST_PORT_OFFSET = 20;

async function serveWebExport(): Promise<void> {
  const outputDirectory = path.join(getOutputDirectory(), 'web');
  await runProcess(
    'expo',
    [
      'export',
      '--platform=web',
      '--no-minify',
      `--output-dir=${outputDirectory}`,
    ],
    { cwd: DEV_DIRECTORY },
  );
  const server = express().use(express.static(outputDirectory));
  await once(server.listen(getPorts().app, LOOPBACK_HOST), 'listening');
}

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
