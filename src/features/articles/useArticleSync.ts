export function useArticleSync(): void {}
