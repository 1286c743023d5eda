import { encodeCode } from '@glimmerlane/core/model/ids';
import { formatTrailId, formatTrailLink, parseTrailCode } from '@glimmerlane/core/rules/trailCode';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each(['trail:H011Y234', 'TRAIL: holl-y234', 'trail://H011Y234', ' hoil y234\n', 'HOLL–Y234'])(
  'parses %j',
  text => {
    expect(parseTrailCode(text)).toBe('H011Y234');
  },
);

test.each(['', 'trail:', 'H011Y23', 'https://example.com', 'UUUUUUUU'])('rejects %j', text => {
  expect(parseTrailCode(text)).toBeNull();
});

test.each([formatTrailId, formatTrailLink])('%o round-trips every id', format => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 8, maxLength: 8 }), bytes => {
      const trailId = encodeCode(bytes);
      expect(parseTrailCode(format(trailId))).toBe(trailId);
    }),
  );
});
