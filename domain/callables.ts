import * as z from 'zod/v3';
import { emailSchema, friendCodeSchema, signInCodeSchema } from './codes';
import { focusSettingsSchema } from './focusSettings';
import { idSchema } from './ids';
import { languageSchema } from './language';
import { MAX_AVATAR_BYTES, MAX_FRIENDSHIP_COUNT } from './limits';
import { entrySchema } from './models';
import { timeZoneSchema } from './quietHours';
import { displayNameSchema, roomNameSchema } from './text';

export const FUNCTIONS_REGION = 'asia-northeast1';

const avatarBase64Schema = z
  .string()
  .max(Math.ceil(MAX_AVATAR_BYTES / 3) * 4, 'avatar-too-large');
const emptySchema = z.object({}).nullish();
const userSchema = z.object({ userId: idSchema });

/** The request schema of each callable, applied by both the app and the server. */
export const requestSchemas = {
  requestCode: z.object({ email: emailSchema, language: languageSchema }),
  verifyCode: z.object({ email: emailSchema, code: signInCodeSchema }),
  createProfile: z.object({
    displayName: displayNameSchema,
    language: languageSchema,
    timeZone: timeZoneSchema,
    avatarBase64: avatarBase64Schema.nullish(),
  }),
  updateProfile: z.object({
    displayName: displayNameSchema.optional(),
    /** Null removes the avatar; an absent key keeps it. */
    avatarBase64: avatarBase64Schema.nullish(),
  }),
  requestFriend: z.object({ friendCode: friendCodeSchema }),
  acceptFriend: userSchema,
  removeFriend: userSchema,
  blockUser: userSchema,
  unblockUser: userSchema,
  saveRoom: z.object({
    spaceId: idSchema.nullish(),
    /** Makes a creation idempotent: repeating it saves to the same Room. */
    requestId: idSchema.nullish(),
    name: roomNameSchema,
    allowedUserIds: z.array(idSchema).max(MAX_FRIENDSHIP_COUNT),
  }),
  deleteRoom: z.object({ spaceId: idSchema }),
  enterSpace: entrySchema.extend({ muted: z.boolean() }),
  heartbeat: entrySchema,
  leaveSpace: entrySchema,
  startFocus: focusSettingsSchema.extend({ spaceId: idSchema }),
  stopFocus: z.object({ spaceId: idSchema, sessionId: idSchema }),
  getServerTime: emptySchema,
  deleteAccount: emptySchema,
};

export type CallableName = keyof typeof requestSchemas;

export type CallableRequest<Name extends CallableName> = z.output<
  (typeof requestSchemas)[Name]
>;

interface CallableResponses {
  verifyCode: { customToken: string };
  createProfile: { friendCode: string; freeSpaceId: string };
  requestFriend: { status: 'pending' | 'accepted' };
  saveRoom: { spaceId: string };
  enterSpace: { callToken: string; serverTimeMs: number };
  heartbeat: { serverTimeMs: number };
  startFocus: { sessionId: string };
  getServerTime: { serverTimeMs: number };
}

export type CallableResponse<Name extends CallableName> =
  Name extends keyof CallableResponses ? CallableResponses[Name] : void;
