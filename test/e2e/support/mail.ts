import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { getPorts, LOOPBACK_HOST } from '@/dev/ports';

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the messages `{ to, subject, text, code }` sent to `email`, oldest first. */
export async function listMail(email) {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${getPorts().control}/mail/${encodeURIComponent(email)}`,
  );
  return response.json();
}

/** Waits for message number `mailIndex` to `email` and returns its sign-in code. */
export async function readSignInCode(email, mailIndex = 0) {
  await expect
    .poll(async () => (await listMail(email)).length)
    .toBeGreaterThan(mailIndex);
  return (await listMail(email))[mailIndex].code;
}
