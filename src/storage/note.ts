import { z } from 'zod';
import type { Disk, Turns } from './disk';
import { unwrap, unwrapOrThrow, wrap } from './envelope';
import type { Note } from './types';

const boxOf = <Value>(schema: z.ZodType<Value>): z.ZodType<{ value: Value }> => z.object({ value: schema });

/** One value under one key. Callers take the turn. */
export interface Slot<Value> {
  key: string;
  textOf(value: Value): string;
  read(disk: Disk): Promise<Value | null>;
}

/** A slot whose `read` throws for an unreadable value. */
export function createSlot<Value>(key: string, schema: z.ZodType<Value>): Slot<Value> {
  const box = boxOf(schema);
  return {
    key,
    textOf: (value) => wrap(box, { value }),
    async read(disk) {
      const text = await disk.get(key);
      return text === null ? null : unwrapOrThrow(box, text).value;
    },
  };
}

/** A slot where an unreadable value counts as none. */
export function createCacheSlot<Value>(key: string, schema: z.ZodType<Value>): Slot<Value> {
  const box = boxOf(schema);
  return {
    ...createSlot(key, schema),
    async read(disk) {
      const found = unwrap(box, await disk.get(key).catch(() => null));
      return typeof found === 'string' ? null : found.value;
    },
  };
}

export const createNote = <Value>(turns: Turns, slot: Slot<Value>): Note<Value> => ({
  read: () => turns(slot.read),
  write: (value) =>
    turns(async (disk) => {
      // Throws for a value that must not be written over.
      await slot.read(disk);
      await disk.set(slot.key, slot.textOf(value));
    }),
  remove: () => turns((disk) => disk.remove([slot.key])),
});
