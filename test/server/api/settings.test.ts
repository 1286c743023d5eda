import { readSettings } from '@glimmerlane/server/settings';
import { expect, test } from 'vitest';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres:///glimmerlane',
  TOKEN_SECRET: '0123456789abcdef'.repeat(2),
  MEDIA_DIR: 'media',
};

test('optional settings that are absent or empty take their defaults', () => {
  expect(readSettings({ ...ENVIRONMENT, PORT: '', SMTP_URL: '' })).toMatchObject({
    port: 4000,
    smtpUrl: undefined,
    trustProxy: undefined,
  });
});

test.each([
  ['DATABASE_URL', ''],
  ['MEDIA_DIR', ''],
  ['TOKEN_SECRET', ''],
  ['TOKEN_SECRET', 'a'.repeat(64)],
  ['PORT', 'eighty'],
  ['SMTP_URL', 'https://mail.example.com'],
])('%s=%j is refused by name', (name, value) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

test.each([
  ['2', 2],
  ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
])('TRUST_PROXY=%s is read as %j', (value, expected) => {
  expect(readSettings({ ...ENVIRONMENT, TRUST_PROXY: value }).trustProxy).toBe(expected);
});
