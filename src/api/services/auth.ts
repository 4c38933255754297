import { createAuthorizationHeader, sendPublicRequest, sendRequest } from '../client';
import type { InvitationPreview, LoginRequest, RegisterRequest, Session, User } from '../types';

export function checkInvitation(code: string): Promise<InvitationPreview> {
  return sendPublicRequest({ method: 'POST', url: '/auth/invite/check', data: { code } });
}

export function registerUser(data: RegisterRequest): Promise<Session> {
  return sendPublicRequest({ method: 'POST', url: '/auth/register', data });
}

export function createSession(data: LoginRequest): Promise<Session> {
  return sendPublicRequest({ method: 'POST', url: '/auth/login', data });
}

export function revokeSession(accessToken: string): Promise<void> {
  const headers = createAuthorizationHeader(accessToken);
  return sendPublicRequest({ method: 'POST', url: '/auth/logout', headers });
}

export function getCurrentUser(): Promise<User> {
  return sendRequest({ url: '/me' });
}

export function redeemInvitation(code: string): Promise<User> {
  return sendRequest({ method: 'POST', url: '/me/memberships', data: { code } });
}
