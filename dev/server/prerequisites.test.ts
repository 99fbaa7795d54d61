import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '@/dev/ports';
import { assertPortsAvailable, getChromiumPath } from './prerequisites';

afterEach(() => jest.restoreAllMocks());

test('assertPortsAvailable names a busy port and its service', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST).unref();
  await once(server, 'listening');
  const { port } = server.address();

  await expect(
    assertPortsAvailable({ auth: port }, LOOPBACK_HOST),
  ).rejects.toThrow(`Port ${port} (auth) is unavailable (EADDRINUSE)`);
  server.close();
});

test('getChromiumPath returns CHROMIUM_PATH when it is executable', () => {
  jest.replaceProperty(process, 'env', { CHROMIUM_PATH: process.execPath });

  expect(getChromiumPath()).toBe(process.execPath);
});

test('getChromiumPath names the setting when no browser is on PATH', () => {
  jest.replaceProperty(process, 'env', { PATH: __dirname });

  expect(getChromiumPath).toThrow('set CHROMIUM_PATH');
});
