import { router } from 'expo-router';

export function openArticle(id: string): void {
  router.push(`/articles/${id}`);
}
