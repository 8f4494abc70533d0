import type { z } from 'zod';

type RouteAccess = 'public' | 'member' | 'lead';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Path parameters are written `:name` and declared in `params`. */
  path: string;
  access: RouteAccess;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Set on a route whose request body is a file's bytes instead of JSON. */
  maxFileBytes?: number;
  /** A route without a response schema answers 204. */
  response?: z.ZodType;
  /** Set on a route whose response is text of this media type instead of JSON. */
  responseMediaType?: string;
}

export type RouteTable = Record<string, Route>;

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes to a route, before defaults and transforms. */
export type RouteInput<R extends Route> = {
  [Part in Exclude<RequestPart, 'query'> & keyof R]: z.input<R[Part]>;
} & { query?: z.input<R['query']> } & (R extends { maxFileBytes: number }
    ? { body: Uint8Array }
    : unknown);

/** What a handler receives after validation. */
export type ParsedRouteInput<R extends Route> = {
  [Part in RequestPart & keyof R]: z.output<R[Part]>;
} & (R extends { maxFileBytes: number } ? { body: Uint8Array } : unknown);

export type RouteOutput<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : void;

export interface HttpRequestConfig {
  method: Route['method'];
  url: string;
  params?: unknown;
  data?: unknown;
  headers?: Record<string, string>;
}

/** Builds the HTTP request for `route`, in the shape of an axios request config. */
export function buildRequest<R extends Route>(route: R, input: RouteInput<R>): HttpRequestConfig {
  const { params, query, body } = input as {
    params?: Record<string, string>;
    query?: unknown;
    body?: unknown;
  };
  return {
    method: route.method,
    url: route.path.replace(/:(\w+)/g, (_match, name: string) =>
      encodeURIComponent(params?.[name] ?? ''),
    ),
    params: query,
    // Android's HTTP client requires a body on POST and PUT.
    data: body ?? (route.method === 'POST' || route.method === 'PUT' ? {} : undefined),
    headers: route.maxFileBytes ? { 'Content-Type': 'application/octet-stream' } : undefined,
  };
}
