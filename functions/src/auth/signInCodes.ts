import { createHmac } from 'node:crypto';
import type { Backend } from '../common/Backend';
import { getCollection } from '../common/collections';

/** HMAC-SHA-256, so that a database dump cannot be searched for a code or an address. */
export function hashWithKey({ config }: Backend, ...parts: string[]): string {
  const key = config.getCodeHashKey();
  if (!key) throw new Error('The sign-in code hash key is empty');
  return createHmac('sha256', key).update(parts.join('\n')).digest('hex');
}

export function getSignInCodeRef(backend: Backend, email: string) {
  return getCollection(backend.db, 'signInCodes').doc(
    hashWithKey(backend, email),
  );
}
