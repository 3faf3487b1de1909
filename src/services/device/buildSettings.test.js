import { parseApiUrl } from './buildSettings';

const DEBUG_BUILD = { isCleartextAllowed: true };
const RELEASE_BUILD = { isCleartextAllowed: false };

test('removes surrounding spaces and trailing slashes', () => {
  expect(parseApiUrl(' https://example.org/api/ ', RELEASE_BUILD)).toBe('https://example.org/api');
});

test.each([undefined, '', ' '])('names the setting when it is %p', (value) => {
  expect(() => parseApiUrl(value, DEBUG_BUILD)).toThrow('API_URL is not set');
});

test('rejects an address without a scheme', () => {
  expect(() => parseApiUrl('example.org', DEBUG_BUILD)).toThrow('but is "example.org"');
});

test('accepts http in a debug build', () => {
  expect(parseApiUrl('http://localhost:8000', DEBUG_BUILD)).toBe('http://localhost:8000');
});

test('rejects http in a release build', () => {
  expect(() => parseApiUrl('http://example.org', RELEASE_BUILD)).toThrow('in a release build');
});
