import type { ReportCategory } from '@/api/types';

export function CategoryAdviceLinks(_props: { category: ReportCategory }): null {
  return null;
}
