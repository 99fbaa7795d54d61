import type { friends as english } from '../en/friends';
import type { Translation } from '../Translation';

export const friends: Translation<typeof english> = {};
