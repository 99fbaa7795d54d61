import { createHmac } from 'node:crypto';
import * as z from 'zod/v3';
import type { CallTokenClaims } from '@/domain/callToken';
import { HOUR_MS, SECOND_MS } from '@/domain/time';

/** Must outlast a call: each peer who joins later needs a new TURN allocation. */
export const TURN_CREDENTIAL_TTL_MS = 12 * HOUR_MS;

const iceServerConfigSchema = z
  .object({
    urls: z.array(z.string().regex(/^(stun|turn)s?:\S+$/)).min(1),
    /** The TURN REST API secret (coturn's `static-auth-secret`). */
    sharedSecret: z.string().min(1).optional(),
  })
  .strict()
  .refine(
    ({ urls, sharedSecret }) =>
      sharedSecret || urls.every((url) => url.startsWith('stun')),
    'a TURN URL requires "sharedSecret"',
  );
export type IceServerConfig = z.infer<typeof iceServerConfigSchema>;

/** Parses the `ICE_SERVERS` setting, a JSON array; a blank value means none. */
export function parseIceServers(json: string): IceServerConfig[] {
  let value: unknown;
  try {
    value = JSON.parse(json.trim() || '[]');
  } catch {
    // The SyntaxError would quote the text, which may contain a secret.
    throw new Error('ICE_SERVERS is not valid JSON');
  }
  const { data, error } = z.array(iceServerConfigSchema).safeParse(value);
  if (data) return data;
  const faults = error.issues.map(
    ({ path, message }) => `"${path.join('.')}": ${message}`,
  );
  throw new Error(`Invalid ICE_SERVERS at ${faults.join('; ')}`);
}

/** Replaces each shared secret with an expiring credential for `userId`. */
export function issueIceServers(
  configs: IceServerConfig[],
  userId: string,
  nowMs: number,
): CallTokenClaims['iceServers'] {
  const expirySeconds = Math.floor(
    (nowMs + TURN_CREDENTIAL_TTL_MS) / SECOND_MS,
  );
  const username = `${expirySeconds}:${userId}`;
  return configs.map(({ urls, sharedSecret }) => {
    if (!sharedSecret) return { urls };
    const credential = createHmac('sha1', sharedSecret)
      .update(username)
      .digest('base64');
    return { urls, username, credential };
  });
}
