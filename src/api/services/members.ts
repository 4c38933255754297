import { sendRequest } from '../client';
import type { AssignStaffRequest, Member, MemberPage, QueryParams } from '../types';

export function listMembers(
  buildingId: string,
  params: QueryParams<'listMembers'>,
): Promise<MemberPage> {
  return sendRequest({ url: `/buildings/${buildingId}/members`, params });
}

export function getMember(membershipId: string): Promise<Member> {
  return sendRequest({ url: `/memberships/${membershipId}` });
}

export function assignStaff(buildingId: string, data: AssignStaffRequest): Promise<Member> {
  return sendRequest({ method: 'POST', url: `/buildings/${buildingId}/members`, data });
}

export function removeMember(membershipId: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/memberships/${membershipId}` });
}

export function recordMoveOut(occupancyId: string): Promise<void> {
  return sendRequest({ method: 'POST', url: `/occupancies/${occupancyId}/move-out` });
}
