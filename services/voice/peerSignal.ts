import * as z from 'zod/v3';
import { MAX_SIGNAL_PAYLOAD_LENGTH } from '@/domain/limits';

const MAX_CANDIDATE_COUNT = 32;

const connectionIdSchema = z.string().min(1).max(64);

/** A session description with exactly one media section, which is audio. */
const audioSdpSchema = z
  .string()
  .refine((sdp) => sdp.match(/^m=\S*/gm)?.join() === 'm=audio');

const peerSignalSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['offer', 'answer']),
    connectionId: connectionIdSchema,
    /** 0 for the first offer of a connection; each ICE restart adds 1. */
    offerIndex: z.number().int().nonnegative(),
    sdp: audioSdpSchema,
  }),
  z.object({
    type: z.literal('candidates'),
    connectionId: connectionIdSchema,
    candidates: z.array(z.string()).max(MAX_CANDIDATE_COUNT),
  }),
  /** From an answerer that has no connection, such as after an engine restart. */
  z.object({ type: z.literal('offer-request') }),
]);

const signalPayloadSchema = z.object({
  /** Increases with each signal of one sender. */
  sequence: z.number(),
  signal: peerSignalSchema,
});

export type PeerSignal = z.infer<typeof peerSignalSchema>;
export type SignalPayload = z.infer<typeof signalPayloadSchema>;

export function encodeSignalPayload(payload: SignalPayload): string {
  return JSON.stringify(payload);
}

/** Returns null if `json`, which a peer wrote, is not a valid payload. */
export function decodeSignalPayload(json: string): SignalPayload | null {
  if (json.length > MAX_SIGNAL_PAYLOAD_LENGTH) return null;
  try {
    return signalPayloadSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
