import { z } from 'zod';
import { codeOf, Failure } from '@/lib/failure';

const FORMAT = 1;

const versionSchema = z.object({ v: z.int().min(1) });
const encoder = new TextEncoder();

/** Undefined for what is not JSON. */
export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** Writes an object with the format's version. Refuses one that could not be read back. */
export function wrap<T extends object>(schema: z.ZodType<T>, value: T): string {
  const { success, data, error } = schema.safeParse(value);
  if (!success) throw new Failure('saveFailed', error);
  return JSON.stringify({ v: FORMAT, ...data });
}

export function unwrap<T extends object>(schema: z.ZodType<T>, text: string | null): T | 'damaged' | 'newerFormat' {
  const json = parseJson(text);
  const version = versionSchema.safeParse(json).data?.v;
  if (version === undefined) return 'damaged';
  return version > FORMAT ? 'newerFormat' : (schema.safeParse(json).data ?? 'damaged');
}

export function unwrapOrThrow<T extends object>(schema: z.ZodType<T>, text: string): T {
  const value = unwrap(schema, text);
  if (typeof value === 'string') throw new Failure(value);
  return value;
}

export const UNREADABLE = Symbol('unreadable');

/** A failed read still throws: it says nothing about the value. */
export const orUnreadable = <T>(reading: Promise<T>): Promise<T | typeof UNREADABLE> =>
  reading.catch((error: unknown) => {
    if (codeOf(error) === 'damaged' || codeOf(error) === 'newerFormat') return UNREADABLE;
    throw error;
  });

/** Notices accidents, not forgery. It takes four bytes a step, since Hermes interprets every step. */
export function checksum(text: string, seed = 0): number {
  const bytes = encoder.encode(`${text}   `);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  const { imul } = Math;
  let sum = seed ^ bytes.length;
  for (let i = 0, count = words.length; i < count; i++) sum = imul(sum ^ (sum >>> 15) ^ words[i], 0x5bd1e995);
  return sum >>> 0;
}

const sealJson = (json: string): string => `[${checksum(json)},${json}]`;

/** Writes `[checksum, value]`, for packed numbers, where any change would still read as numbers. */
export const seal = (value: object): string => sealJson(JSON.stringify(value));

/** Null unless the text is just as it was sealed. */
export function unseal<T>(schema: z.ZodType<T>, text: string | null): T | null {
  const sealed = text?.trimEnd() ?? '';
  const json = sealed.slice(sealed.indexOf(',') + 1, -1);
  return sealJson(json) === sealed ? (schema.safeParse(parseJson(json)).data ?? null) : null;
}
