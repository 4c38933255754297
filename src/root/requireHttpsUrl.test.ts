import { requireHttpsUrl } from './requireHttpsUrl';

it('accepts an https address', () => {
  expect(requireHttpsUrl('https://foyer.example')).toBe('https://foyer.example');
});

it.each([undefined, '', 'http://foyer.example', 'foyer.example'])('rejects %j', (url) => {
  expect(() => requireHttpsUrl(url)).toThrow('EXPO_PUBLIC_API_URL');
});
