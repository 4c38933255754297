import { sendPublicRequest, sendRequest } from '../client';
import type {
  ChangeEmailRequest,
  ChangePasswordRequest,
  ConfirmPasswordResetRequest,
  Session,
  UpdateProfileRequest,
  User,
} from '../types';

export function updateProfile(data: UpdateProfileRequest): Promise<User> {
  return sendRequest({ method: 'PATCH', url: '/me', data });
}

export function changePassword(data: ChangePasswordRequest): Promise<void> {
  return sendRequest({ method: 'POST', url: '/me/password', data });
}

export function changeEmail(data: ChangeEmailRequest): Promise<User> {
  return sendRequest({ method: 'POST', url: '/me/email', data });
}

export function sendEmailConfirmation(): Promise<void> {
  return sendRequest({ method: 'POST', url: '/me/email/code' });
}

export function confirmEmail(code: string): Promise<User> {
  return sendRequest({ method: 'POST', url: '/me/email/confirm', data: { code } });
}

export function revokeOtherSessions(): Promise<void> {
  return sendRequest({ method: 'DELETE', url: '/me/other-sessions' });
}

export function requestPasswordReset(email: string): Promise<void> {
  return sendPublicRequest({ method: 'POST', url: '/auth/password-reset', data: { email } });
}

export function confirmPasswordReset(data: ConfirmPasswordResetRequest): Promise<Session> {
  return sendPublicRequest({ method: 'POST', url: '/auth/password-reset/confirm', data });
}
