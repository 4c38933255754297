import type { FileStorage } from '@/services/fileStorage';
import type { LocalFile } from '@/services/localFiles';

import { sendRequest } from '../client';
import { uploadFile } from '../transfers';
import type {
  Building,
  BuildingPage,
  CreateBuildingRequest,
  ImportResult,
  QueryParams,
  UpdateBuildingRequest,
} from '../types';

export function listBuildings(params: QueryParams<'listBuildings'>): Promise<BuildingPage> {
  return sendRequest({ url: '/buildings', params });
}

export function getBuilding(id: string): Promise<Building> {
  return sendRequest({ url: `/buildings/${id}` });
}

export function createBuilding(data: CreateBuildingRequest): Promise<Building> {
  return sendRequest({ method: 'POST', url: '/buildings', data });
}

export function updateBuilding(id: string, data: UpdateBuildingRequest): Promise<Building> {
  return sendRequest({ method: 'PUT', url: `/buildings/${id}`, data });
}

export function deleteBuilding(id: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/buildings/${id}` });
}

export function importUnits(
  fileStorage: FileStorage,
  file: LocalFile,
  params: QueryParams<'importUnits'>,
): Promise<ImportResult> {
  return uploadFile(fileStorage, { url: '/buildings/import', params, file });
}
