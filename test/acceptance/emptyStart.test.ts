import { expect } from 'vitest';
import { listRenderedFeatures } from './support/mapProbe';
import { setUpPhoneTests } from './support/phoneTest';

const { test } = await setUpPhoneTests({ isSeeded: false });

test('1. Empty start', async ({ phone }) => {
  await phone.waitForText('No trails here yet');

  await expect.poll(() => listRenderedFeatures(phone, 'road-')).not.toEqual([]);
  expect(await listRenderedFeatures(phone, 'trail-')).toEqual([]);
});
