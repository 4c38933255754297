import { sendRequest } from '../client';
import type {
  CreateInvitationBatchRequest,
  CreateInvitationRequest,
  Invitation,
  InvitationBatch,
  InvitationPage,
  MailInvitationRequest,
  QueryParams,
  ReissueInvitationRequest,
} from '../types';

export function listInvitations(
  buildingId: string,
  params: QueryParams<'listInvitations'>,
): Promise<InvitationPage> {
  return sendRequest({ url: `/buildings/${buildingId}/invitations`, params });
}

export function createInvitation(
  buildingId: string,
  data: CreateInvitationRequest,
): Promise<Invitation> {
  return sendRequest({ method: 'POST', url: `/buildings/${buildingId}/invitations`, data });
}

export function createInvitationBatch(
  buildingId: string,
  data: CreateInvitationBatchRequest,
): Promise<InvitationBatch> {
  return sendRequest({ method: 'POST', url: `/buildings/${buildingId}/invitation-batches`, data });
}

export function revokeInvitation(id: string): Promise<Invitation> {
  return sendRequest({ method: 'POST', url: `/invitations/${id}/revoke` });
}

export function reissueInvitation(id: string, data: ReissueInvitationRequest): Promise<Invitation> {
  return sendRequest({ method: 'POST', url: `/invitations/${id}/reissue`, data });
}

export function mailInvitation(id: string, data: MailInvitationRequest): Promise<void> {
  return sendRequest({ method: 'POST', url: `/invitations/${id}/mail`, data });
}
