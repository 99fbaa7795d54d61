/** What the app works with: documents with their IDs and with times in epoch milliseconds. */
import * as z from 'zod/v3';
import type { FocusRecordDocument, Profile, SpaceType } from './documents';
import { focusSettingsSchema } from './focusSettings';
import { idSchema } from './ids';

// The models that are cached on the device are declared as schemas.
const personSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const userSchema = personSchema.extend({
  friendCode: z.string(),
  freeSpaceId: z.string(),
});
export type User = z.infer<typeof userSchema>;

const focusSessionSchema = focusSettingsSchema.extend({
  sessionId: z.string(),
  startedBy: z.string(),
  startedAtMs: z.number(),
  state: z.enum(['running', 'stopped', 'finished']),
  endedAtMs: z.number().nullable(),
  stoppedBy: z.string().nullable(),
});
export type FocusSession = z.infer<typeof focusSessionSchema>;

const occupantSchema = personSchema.extend({ entryId: z.string() });
export type Occupant = z.infer<typeof occupantSchema>;

export const spaceSchema = z.object({
  spaceId: z.string(),
  owner: personSchema,
  type: z.enum(['room', 'free']),
  name: z.string(),
  capacity: z.number(),
  /** A Room's allowed friends, without the owner; empty for a Free space. */
  allowedUserIds: z.array(z.string()),
  /** In order of entry. */
  occupants: z.array(occupantSchema),
  focus: focusSessionSchema.nullable(),
  createdAtMs: z.number(),
  isDeleted: z.boolean(),
});
export type Space = z.infer<typeof spaceSchema>;

/** The other user of a friendship, seen from the signed-in user. */
export const contactSchema = personSchema.extend({
  relation: z.enum(['friend', 'incoming', 'outgoing', 'blocked']),
});
export type Contact = z.infer<typeof contactSchema>;

export interface Presence {
  userId: string;
  muted: boolean;
  goal: string;
  goalDone: boolean;
  lastSeenAtMs: number;
}

export type Participant = Person & Omit<Presence, 'lastSeenAtMs'>;

/** One stay of the signed-in user in a space. */
export const entrySchema = z.object({ spaceId: idSchema, entryId: idSchema });
export type Entry = z.infer<typeof entrySchema>;

export interface FocusRecord extends Omit<
  FocusRecordDocument<never>,
  'startedAt' | 'companions' | 'copiedUserIds'
> {
  sessionId: string;
  startedAtMs: number;
  companions: Person[];
}

/** What a space's localised title is built from. */
export interface SpaceLabel {
  type: SpaceType;
  name: string;
  owner: Pick<Person, 'userId' | 'displayName'>;
}

export function toPerson(userId: string, profile: Profile): Person {
  return {
    userId,
    displayName: profile.displayName,
    avatarUrl: profile.avatarUrl,
  };
}
