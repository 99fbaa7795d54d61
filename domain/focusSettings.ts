import * as z from 'zod/v3';
import {
  BREAK_MINUTES_RANGE,
  CYCLE_COUNT_RANGE,
  WORK_MINUTES_RANGE,
} from './limits';

function createRangeSchema(range: { min: number; max: number }) {
  return z.number().int().min(range.min).max(range.max);
}

export const focusSettingsSchema = z.object({
  workMin: createRangeSchema(WORK_MINUTES_RANGE),
  breakMin: createRangeSchema(BREAK_MINUTES_RANGE),
  /** Null means until stopped. */
  cycles: createRangeSchema(CYCLE_COUNT_RANGE).nullable(),
});
export type FocusSettings = z.infer<typeof focusSettingsSchema>;

/** How a phase change is signalled. `sound` also vibrates. */
export const focusSignalSchema = z.enum(['sound', 'vibration', 'off']);
export type FocusSignal = z.infer<typeof focusSignalSchema>;

export const DEFAULT_FOCUS_SETTINGS: FocusSettings = {
  workMin: 25,
  breakMin: 5,
  cycles: 4,
};
