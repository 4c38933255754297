import type { FlagTargetType } from '@/api/types';

export function FlagDialog(_props: {
  targetType: FlagTargetType;
  targetId: string;
  onClose(): void;
}): null {
  return null;
}
