import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface Received {
  method: string;
  path: string;
  query: Record<string, string>;
  form: Record<string, string>;
  headers: IncomingHttpHeaders;
}

export interface Answer {
  status?: number;
  /** Anything but text is sent as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** `hang` never answers, `stall` stops in the middle of the body, and `drop` closes the connection there. */
export type Fault = Answer | 'hang' | 'stall' | 'drop';

export interface StandIn {
  url: string;
  requests: Received[];
  /** The most requests that were open at the same time. */
  mostAtOnce: number;
  /** Answers the next requests so, one each. Null lets one through. */
  next(...faults: (Fault | null)[]): void;
  /** Answers every request so, until it is given null. */
  always(fault: Fault | null): void;
  close(): Promise<void>;
}

/** Long enough for requests that were sent together to overlap. */
const LATENCY_MS = 5;

export async function serve(answer: (request: Received) => Answer, allowedHeaders = ''): Promise<StandIn> {
  const queued: (Fault | null)[] = [];
  let lasting: Fault | null = null;
  let open = 0;

  const server = createServer(async (incoming, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    const { method = 'GET', headers } = incoming;
    if (method === 'OPTIONS') return response.writeHead(204, { 'Access-Control-Allow-Headers': allowedHeaders }).end();

    const { pathname: path, searchParams } = new URL(incoming.url ?? '', standIn.url);
    const form = Object.fromEntries(new URLSearchParams(await text(incoming).catch(() => '')));
    const request = { method, path, query: Object.fromEntries(searchParams), form, headers };
    standIn.requests.push(request);
    standIn.mostAtOnce = Math.max(standIn.mostAtOnce, ++open);
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    open--;

    const reply = queued.shift() ?? lasting ?? answer(request);
    if (reply === 'hang') return;
    if (typeof reply === 'string') return response.write('{"', () => reply === 'drop' && response.destroy());
    const { status = 200, body = '' } = reply;
    const isText = typeof body === 'string';
    response.writeHead(status, { 'Content-Type': isText ? 'text/plain' : 'application/json', ...reply.headers });
    response.end(isText ? body : JSON.stringify(body));
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  const standIn: StandIn = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [],
    mostAtOnce: 0,
    next: (...faults) => void queued.push(...faults),
    always: (fault) => void (lasting = fault),
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
  return standIn;
}
