import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { getPorts, LOOPBACK_HOST } from '@/dev/ports';
import { runProcess } from '@/dev/server/lifecycle';
import { DEV_DIRECTORY, getOutputDirectory } from '@/dev/server/paths';

/** Exports `dev/` for the web in production mode and serves it on the app's port. */
export async function serveWebExport(): Promise<void> {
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
