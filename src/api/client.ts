import { create, isAxiosError, type AxiosRequestConfig } from 'axios';

import { ApiError, createNetworkError, isUnauthorized } from './errors';
import type { Problem, Session } from './generated/schema';
import type { Tokens, TokenStore } from './tokenStore';

export const REQUEST_TIMEOUT_MS = 20_000;
// The server's access tokens expire after 15 minutes.
const ACCESS_TOKEN_MAX_AGE_MS = 12 * 60_000;

type ClientOptions = {
  baseUrl: string;
  tokenStore: TokenStore;
  onSessionExpired(): void;
  onReachabilityChange(isReachable: boolean): void;
};

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

let options: ClientOptions;
let runningRefresh: Promise<string> | null = null;

export function configureApiClient(clientOptions: ClientOptions): void {
  options = clientOptions;
  runningRefresh = null;
  httpClient.defaults.baseURL = clientOptions.baseUrl;
}

export function getApiUrl(path: string, params?: object): string {
  return httpClient.getUri({ url: path, params });
}

export function createAuthorizationHeader(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

/** Sends a request without a token. Rejects with an ApiError. */
export async function sendPublicRequest<Body>(request: AxiosRequestConfig): Promise<Body> {
  try {
    const response = await httpClient.request<Body>(request);
    options.onReachabilityChange(true);
    return response.data;
  } catch (error) {
    // A response without a problem document comes from a proxy or a captive portal.
    const problem = isAxiosError<Problem>(error) ? error.response?.data : undefined;
    options.onReachabilityChange(Boolean(problem?.reason));
    throw problem?.reason ? new ApiError(problem) : createNetworkError();
  }
}

/** Sends a request as the signed-in user. It refreshes an old token first, and any other on a 401. */
export async function sendRequest<Body = void>(request: AxiosRequestConfig): Promise<Body> {
  const sendWithToken = (accessToken: string): Promise<Body> =>
    sendPublicRequest({
      ...request,
      headers: { ...request.headers, ...createAuthorizationHeader(accessToken) },
    });

  const tokens = await requireTokens();
  if (!isFresh(tokens)) {
    return sendWithToken(await refreshAccessToken(tokens));
  }
  try {
    return await sendWithToken(tokens.accessToken);
  } catch (error) {
    if (!isUnauthorized(error)) {
      throw error;
    }
    return sendWithToken(await refreshAccessToken(tokens));
  }
}

/** Returns an unexpired token for the socket, images and downloads, which bypass sendRequest. */
export async function getFreshAccessToken(): Promise<string> {
  const tokens = await requireTokens();
  return isFresh(tokens) ? tokens.accessToken : refreshAccessToken(tokens);
}

function isFresh({ receivedAtMs }: Tokens): boolean {
  return Math.abs(Date.now() - receivedAtMs) < ACCESS_TOKEN_MAX_AGE_MS;
}

/** Rejects when nobody is signed in, or another user than `userId`. */
async function requireTokens(userId?: string): Promise<Tokens> {
  const tokens = await options.tokenStore.getTokens();
  if (!tokens || (userId !== undefined && tokens.userId !== userId)) {
    throw new ApiError({ status: 401, reason: 'session_expired' });
  }
  return tokens;
}

/** Runs one refresh at a time; concurrent callers share its result. */
async function refreshAccessToken(staleTokens: Tokens): Promise<string> {
  const tokens = await requireTokens(staleTokens.userId);
  if (tokens !== staleTokens) {
    return tokens.accessToken;
  }
  runningRefresh ??= rotateTokens(tokens).finally(() => {
    runningRefresh = null;
  });
  return runningRefresh;
}

async function rotateTokens(tokens: Tokens): Promise<string> {
  try {
    const data = { refreshToken: tokens.refreshToken };
    const session = await sendPublicRequest<Session>({
      method: 'POST',
      url: '/auth/refresh',
      data,
    });
    await requireTokens(tokens.userId);
    await options.tokenStore.saveTokens(session);
    return session.accessToken;
  } catch (error) {
    if (isUnauthorized(error) && (await options.tokenStore.getTokens()) === tokens) {
      options.onSessionExpired();
    }
    throw error;
  }
}
