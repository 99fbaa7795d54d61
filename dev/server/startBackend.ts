import { once } from 'node:events';
import cors from 'cors';
import express, { type Express } from 'express';
import { getPorts } from '@/dev/ports';
import { getEmulatorEnvironment } from './admin';
import {
  assertEmulatorPrerequisites,
  assertPortsAvailable,
} from './prerequisites';
import { startEmulators, type EmulatorOptions } from './startEmulators';
import { startSmtpServer, type ReceivedMail } from './startSmtpServer';

interface BackendOptions extends Omit<EmulatorOptions, 'ports'> {
  onMail?(mail: ReceivedMail): void;
}

/**
 * Starts the emulators, the SMTP server and the control server, whose
 * `GET /mail/:address` lists received mail. Returns the control server.
 */
export async function startBackend({
  host,
  onMail,
  ...buildOptions
}: BackendOptions): Promise<Express> {
  const ports = getPorts();
  assertEmulatorPrerequisites();
  const { app: _appPort, ...backendPorts } = ports;
  await assertPortsAvailable(backendPorts, host);

  const inbox: ReceivedMail[] = [];
  await startSmtpServer(ports.smtp, (mail) => {
    inbox.push(mail);
    onMail?.(mail);
  });

  const controlServer = express().use(cors());
  controlServer.get('/mail/:address', ({ params }, response) => {
    response.json(inbox.filter((mail) => mail.to === params.address));
  });
  await once(controlServer.listen(ports.control, host), 'listening');

  await startEmulators({ host, ports, ...buildOptions });
  Object.assign(process.env, getEmulatorEnvironment());
  return controlServer;
}
