import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '@/api/client';
import type { FieldError, Problem } from '@/api/types';

export type RecordedRequest = {
  route: string;
  params: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
};

/**
 * Maps "METHOD /path" to a response body, to an error from the functions below, or to a function
 * of the RecordedRequest that returns either.
 */
export type Stubs = Record<string, unknown>;

export function createProblem(status: number, reason: string, errors?: FieldError[]): AxiosError {
  const data: Problem = { status, reason, errors, title: reason, detail: reason };
  return new AxiosError(reason, undefined, undefined, undefined, { status, data } as AxiosResponse);
}

export function createFieldProblem(field: string, reason: string): AxiosError {
  return createProblem(422, reason, [{ field, reason }]);
}

export function createConnectionError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Answers the API client's requests. A route without a stub is a 404. */
export class FakeApi {
  isOffline = false;
  private readonly requests: RecordedRequest[] = [];

  constructor(private stubs: Stubs) {
    httpClient.defaults.adapter = (config): Promise<AxiosResponse> => this.handleRequest(config);
  }

  addStubs(stubs: Stubs): void {
    this.stubs = { ...this.stubs, ...stubs };
  }

  /** Lists the requests to `route`, or all, that arrived while the API was online. */
  listRequests(route?: string): RecordedRequest[] {
    return this.requests.filter((request) => route === undefined || request.route === route);
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (this.isOffline) {
      throw createConnectionError();
    }
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route,
      body,
      params: config.params ?? {},
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);

    const stub = route in this.stubs ? this.stubs[route] : createProblem(404, 'not_found');
    const data: unknown = typeof stub === 'function' ? await stub(request) : stub;
    if (data instanceof AxiosError) {
      throw data;
    }
    return { data, status: 200, statusText: 'OK', headers: {}, config };
  }
}
