import type { space as english } from '../en/space';
import type { Translation } from '../Translation';

export const space: Translation<typeof english> = {};
