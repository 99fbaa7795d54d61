import * as z from 'zod/v3';
import type { KeyValueStorage } from './device/Device';
import { logFailure } from './logFailure';

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  value: z.unknown(),
});

export interface StoredValue<Value> {
  /** Resolves to null when nothing valid is stored. */
  load(): Promise<Value | null>;
  save(value: Value): Promise<void>;
}

/** A versioned, schema-checked JSON value. Storage failures are logged, not thrown. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  return {
    async load() {
      try {
        const json = await storage.getItem(key);
        if (!json) return null;
        return schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
      } catch (error) {
        logFailure(`Loading "${key}"`)(error);
        return null;
      }
    },
    save: (value) =>
      storage
        .setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }))
        .catch(logFailure(`Saving "${key}"`)),
  };
}
