import { sendRequest } from '../client';
import type { Building } from '../types';

export function getBuilding(id: string): Promise<Building> {
  return sendRequest({ url: `/buildings/${id}` });
}
