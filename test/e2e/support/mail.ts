import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { getPorts, LOOPBACK_HOST } from '@/dev/ports';
import type { ReceivedMail } from '@/dev/server/startSmtpServer';

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the messages sent to `email`, oldest first. */
export async function listMail(email: string): Promise<ReceivedMail[]> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${getPorts().control}/mail/${encodeURIComponent(email)}`,
  );
  return response.json();
}

/** Waits for message number `mailIndex` to `email` and returns its sign-in code. */
export async function readSignInCode(email: string, mailIndex = 0) {
  await expect
    .poll(async () => (await listMail(email)).length)
    .toBeGreaterThan(mailIndex);
  const code = (await listMail(email))[mailIndex]?.code;
  if (!code) throw new Error(`Message ${mailIndex} to ${email} has no code.`);
  return code;
}
