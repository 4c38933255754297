import type { TFunction } from 'i18next';

import { documentFolderValues } from '@/api/generated/schema';
import type { DocumentFolder } from '@/api/types';
import type { IconName, Option } from '@/components';
import type { Tone } from '@/theme';

export const FOLDER_APPEARANCES: Record<DocumentFolder, { icon: IconName; tone: Tone }> = {
  house_rules: { icon: 'home', tone: 'primary' },
  operating_costs: { icon: 'receipt', tone: 'success' },
  meeting_minutes: { icon: 'people', tone: 'accent' },
  contracts: { icon: 'create', tone: 'warning' },
  other: { icon: 'folder', tone: 'neutral' },
};

export function parseFolder(routeParam: string | undefined): DocumentFolder | null {
  return documentFolderValues.find((folder) => folder === routeParam) ?? null;
}

export function listFolderOptions(t: TFunction): Option<DocumentFolder>[] {
  return documentFolderValues.map((value) => ({
    value,
    label: t(`documents.folders.${value}`),
    icon: FOLDER_APPEARANCES[value].icon,
  }));
}
