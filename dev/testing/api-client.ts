import {
  buildRequest,
  routes,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  type Routes,
} from '@frostcall/contract';
import axios from 'axios';

/** One method per route of the contract. */
export type ApiClient = {
  [Name in RouteName]: (
    ...input: object extends RouteInput<Routes[Name]>
      ? [RouteInput<Routes[Name]>?]
      : [RouteInput<Routes[Name]>]
  ) => Promise<RouteOutput<Routes[Name]>>;
};

export class ResponseError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Calls the API over HTTP. A response other than 2xx rejects with a `ResponseError`. */
export function createApiClient(baseUrl: string, sessionToken?: string): ApiClient {
  const client = axios.create({
    baseURL: baseUrl,
    proxy: false,
    headers: sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {},
    validateStatus: () => true,
  });
  const methods = Object.entries<Route>(routes).map(([name, route]) => [
    name,
    async (input = {} as RouteInput<Route>) => {
      const { status, data } = await client.request<{ code: string; message: string }>(
        buildRequest(route, input),
      );
      if (status >= 300) throw new ResponseError(status, data.code, data.message);
      return data;
    },
  ]);
  return Object.fromEntries(methods) as ApiClient;
}
