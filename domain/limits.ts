import { MINUTE_MS, SECOND_MS } from './time';

export const SPACE_CAPACITY = { room: 6, free: 20 } as const;

/** Text lengths are in grapheme clusters. */
export const MAX_DISPLAY_NAME_LENGTH = 20;
export const MAX_ROOM_NAME_LENGTH = 30;
export const MAX_GOAL_LENGTH = 60;
export const MAX_CODE_UNITS_PER_GRAPHEME = 16;

export const MAX_AVATAR_SIZE_PX = 512;
export const MAX_AVATAR_BYTES = 200 * 1024;

/** Accepted friendships plus pending requests, per user. */
export const MAX_FRIENDSHIP_COUNT = 1000;
export const FRIEND_CODE_LENGTH = 8;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;
export const SIGN_IN_CODE_RESEND_INTERVAL_MS = MINUTE_MS;

export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;
export const HEARTBEAT_TIMEOUT_MS = 8 * SECOND_MS;
export const PRESENCE_TTL_MS = 60 * SECOND_MS;
export const RECONNECT_TIMEOUT_MS = 30 * SECOND_MS;

export const ALERT_THROTTLE_MS = 10 * MINUTE_MS;
export const ALERT_TTL_MS = 2 * MINUTE_MS;

export const WORK_MINUTES_RANGE = { min: 5, max: 90 } as const;
export const BREAK_MINUTES_RANGE = { min: 1, max: 30 } as const;
export const CYCLE_COUNT_RANGE = { min: 1, max: 12 } as const;
export const MICROPHONE_NOTICE_MS = 10 * SECOND_MS;

export const MAX_SIGNAL_PAYLOAD_LENGTH = 16_000;
