import type { z } from 'zod';

/**
 * One route, declared once for the client that calls it and the server that answers it.
 * `request` is an object: its fields fill the path's `:names`, and the rest travel in the query (GET, DELETE)
 * or as a JSON body. A query holds only text, so a number there is declared with `z.coerce`.
 */
export interface Endpoint<Request extends z.ZodType = z.ZodType, Reply extends z.ZodType = z.ZodType> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  request: Request;
  reply: Reply;
}

export const defineEndpoint = <Request extends z.ZodType, Reply extends z.ZodType>(
  endpoint: Endpoint<Request, Reply>,
): Endpoint<Request, Reply> => endpoint;

export const hasBody = ({ method }: Endpoint): boolean => method !== 'GET' && method !== 'DELETE';

export type RequestOf<E extends Endpoint> = z.input<E['request']>;
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;
