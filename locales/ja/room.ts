import type { room as english } from '../en/room';
import type { Translation } from '../Translation';

export const room: Translation<typeof english> = {};
