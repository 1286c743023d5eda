import { readBuildSettings } from '@glimmerlane/mobile/buildSettings';
import { expect, test } from 'vitest';

const API_URL = 'https://api.example.com';

test.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
  'a release build refuses API_URL %j',
  apiUrl => {
    expect(() => readBuildSettings({ API_URL: apiUrl }, true)).toThrow('Set API_URL');
  },
);

test('a debug build accepts an http address', () => {
  const { apiUrl } = readBuildSettings({ API_URL: 'http://localhost:4000' }, false);

  expect(apiUrl).toBe('http://localhost:4000');
});

test('a trailing slash is removed from the address', () => {
  expect(readBuildSettings({ API_URL: `${API_URL}/v1/` }, true).apiUrl).toBe(`${API_URL}/v1`);
});

test('an empty Mapbox token is null', () => {
  expect(readBuildSettings({ API_URL, MAPBOX_TOKEN: '' }, true).mapboxToken).toBeNull();
});

test('a secret Mapbox token is refused', () => {
  expect(() => readBuildSettings({ API_URL, MAPBOX_TOKEN: 'sk.a' }, true)).toThrow('public token');
});
