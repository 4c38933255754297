import { deburr } from 'es-toolkit';

function normalizeText(text: string): string {
  return deburr(text).toLowerCase();
}

/** Whether `text` contains every word of `searchText`, ignoring letter case and diacritics. */
export function containsAllWords(text: string, searchText: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
