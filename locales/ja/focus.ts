import type { focus as english } from '../en/focus';
import type { Translation } from '../Translation';

export const focus: Translation<typeof english> = {};
