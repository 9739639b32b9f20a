import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { Failure } from '@/lib/failure';

export interface Reply {
  status: number;
  body: string;
}

/** Gives the reply whatever its status. An axios error holds the request with its secrets, so it goes no further. */
export async function send(request: AxiosRequestConfig & { url: string; timeout: number }): Promise<Reply> {
  try {
    const { status, data } = await axios.request<string>({ ...request, responseType: 'text', validateStatus: null });
    return { status, body: data };
  } catch (error) {
    throw new Failure(axios.isCancel(error) ? 'cancelled' : 'unreachable');
  }
}

export const isBusy = (status: number): boolean => status === 429 || status >= 500;

/** A query string or a form's body. */
export const encodeFields = (fields: Record<string, string | number>): string =>
  Object.entries(fields)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');

export const joinUrl = (baseUrl: string, path: string): string => baseUrl.replace(/\/$/, '') + path;

/** Null unless the text is JSON of that shape. A parser's error quotes the text, so that is dropped too. */
export function readJson<Value>(schema: z.ZodType<Value>, text: string): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function expectJson<Value>(schema: z.ZodType<Value>, text: string): Value {
  const value = readJson(schema, text);
  if (value === null) throw new Failure('badReply');
  return value;
}
