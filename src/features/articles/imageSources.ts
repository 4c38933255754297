// In a body, an uploaded image has the source "media:<key>". No other source is ever loaded.

const SOURCE_PATTERN = /^media:([\w-]+)$/;
const DESTINATION_PATTERN = /\]\(media:([\w-]+)\)/g;

export function toImageSource(key: string): string {
  return `media:${key}`;
}

/** Returns the media key of an uploaded image's source, and undefined for any other source. */
export function parseImageSource(source: string): string | undefined {
  return SOURCE_PATTERN.exec(source)?.[1];
}

export function listImageKeys(bodyMarkdown: string): string[] {
  return Array.from(bodyMarkdown.matchAll(DESTINATION_PATTERN), ([, key = '']) => key);
}

/** Replaces the source of each uploaded image with the result of `getSource`. */
export function replaceImageSources(
  bodyMarkdown: string,
  getSource: (key: string) => string,
): string {
  return bodyMarkdown.replace(DESTINATION_PATTERN, (_match, key: string) => `](${getSource(key)})`);
}
