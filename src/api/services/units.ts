import { sendRequest } from '../client';
import type { CreateUnitRequest, QueryParams, Unit, UnitPage, UpdateUnitRequest } from '../types';

export function listUnits(buildingId: string, params: QueryParams<'listUnits'>): Promise<UnitPage> {
  return sendRequest({ url: `/buildings/${buildingId}/units`, params });
}

export function getUnit(id: string): Promise<Unit> {
  return sendRequest({ url: `/units/${id}` });
}

export function createUnit(buildingId: string, data: CreateUnitRequest): Promise<Unit> {
  return sendRequest({ method: 'POST', url: `/buildings/${buildingId}/units`, data });
}

export function updateUnit(id: string, data: UpdateUnitRequest): Promise<Unit> {
  return sendRequest({ method: 'PUT', url: `/units/${id}`, data });
}

export function deleteUnit(id: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/units/${id}` });
}
