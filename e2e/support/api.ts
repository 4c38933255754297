import type { Session } from '@/api/types';

import logins from '../../dev/logins.json';
import { API_URL } from './addresses';

export type SeededAccount = keyof typeof logins.accounts;

/** An empty building that belongs to one test. Every account has the password of dev/logins.json. */
export type TestBuilding = Record<
  'resident' | 'neighbor' | 'owner' | 'buildingManager' | 'propertyManager',
  Session
> & {
  id: string;
  name: string;
  validCode: string;
  expiredCode: string;
};

type RecordedPush = { userId: string; title: string; body: string; url: string };
type RecordedMail = { to: string; subject: string; body: string };

export const PASSWORD = logins.password;

/** Sends a request such as "POST /notices", and throws on a refusal. */
export async function callApi<Body>(
  session: Session | null,
  route: string,
  body?: object,
): Promise<Body> {
  const [method, path] = route.split(' ');
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(session && { Authorization: `Bearer ${session.accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${route} failed with status ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null') as Body;
}

export function createTestBuilding(name = 'Maple House'): Promise<TestBuilding> {
  return callApi(null, `POST /dev/buildings?name=${encodeURIComponent(name)}`);
}

export function createSeededSession(account: SeededAccount): Promise<Session> {
  return callApi(null, 'POST /auth/login', { email: logins.accounts[account], password: PASSWORD });
}

export function listPushes({ user }: Session): Promise<RecordedPush[]> {
  return callApi(null, `GET /dev/pushes?userId=${user.id}`);
}

export function listMail(address: string): Promise<RecordedMail[]> {
  return callApi(null, `GET /dev/mail?to=${encodeURIComponent(address)}`);
}

/** Gives the session a phone that receives pushes. */
export function registerDevice(session: Session): Promise<void> {
  const token = crypto.randomUUID().replaceAll('-', '');
  return callApi(session, 'PUT /me/device', { token, platform: 'ios', timeZone: 'Europe/Berlin' });
}
