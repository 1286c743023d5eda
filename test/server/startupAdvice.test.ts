import { describeStartupFailure } from '@glimmerlane/server/startupAdvice';
import { expect, test } from 'vitest';

test.each([
  ['ECONNREFUSED', '', 'Start PostgreSQL'],
  ['ENOENT', 'connect ENOENT /var/run/postgresql/.s.PGSQL.5432', 'Start PostgreSQL'],
  ['28000', 'role "sam" does not exist', 'createuser'],
  ['28P01', 'password authentication failed for user "sam"', 'name and password'],
  ['42501', 'permission denied to create database', 'SUPERUSER'],
  ['42501', 'permission denied to create extension "postgis"', 'SUPERUSER'],
  ['0A000', 'extension "postgis" is not available', 'Install PostGIS'],
  ['58P01', 'could not open extension control file "postgis.control"', 'Install PostGIS'],
  ['EADDRINUSE', 'listen EADDRINUSE: address already in use 127.0.0.1:4000', 'set PORT'],
])('%s "%s" is answered with "%s"', (code, message, expectedAdvice) => {
  const error = Object.assign(new Error(message), { code });

  expect(describeStartupFailure(error)).toContain(expectedAdvice);
});

test('an unknown failure is reported on one line, without advice', () => {
  expect(describeStartupFailure(new Error('first\nsecond'))).toBe('first; second.');
});
