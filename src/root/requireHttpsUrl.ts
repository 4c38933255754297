export function requireHttpsUrl(url: string | undefined): string {
  if (!url?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is ${JSON.stringify(url)}`);
  }
  return url;
}
