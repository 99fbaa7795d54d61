import * as z from 'zod/v3';
import { idSchema } from './ids';

const callTokenSchema = z.object({
  spaceId: idSchema,
  userId: idSchema,
  entryId: idSchema,
  iceServers: z.array(
    z.object({
      urls: z.array(z.string()),
      username: z.string().optional(),
      credential: z.string().optional(),
    }),
  ),
});

/**
 * What `enterSpace` gives the voice transport. The token is not signed: the
 * presence row that it names is what authorises signalling.
 */
export type CallTokenClaims = z.infer<typeof callTokenSchema>;

export function encodeCallToken(claims: CallTokenClaims): string {
  return JSON.stringify(claims);
}

export function decodeCallToken(callToken: string): CallTokenClaims {
  return callTokenSchema.parse(JSON.parse(callToken));
}
