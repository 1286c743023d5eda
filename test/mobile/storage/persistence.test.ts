import { createPersistence } from '@glimmerlane/mobile/src/storage/persistence';
import fc from 'fast-check';
import { z } from 'zod';
import { createFakeDisk, createFakeKeyValueStore, createWriteGate } from '../support/fakeStorage';
import { flushPromises } from '../support/flushPromises';

async function openCounters(disk = createFakeDisk()) {
  const gate = createWriteGate(disk);
  const counters = { disk, gate, records: {}, failingChanges: [] };
  const persistence = createPersistence(
    createFakeKeyValueStore(disk, gate),
    () => counters.records,
    isFailing => counters.failingChanges.push(isFailing),
  );
  await persistence.restoreCollection({
    format: { name: 'counter', version: 1, schema: z.number() },
    selectRecords: records => records,
    onRestored: records => (counters.records = records),
  });
  return Object.assign(counters, {
    flush: persistence.flush,
    setRecords(records) {
      counters.records = records;
      persistence.saveChanges();
    },
  });
}

test('the last state is stored however changes and writes interleave', async () => {
  const change = fc.record({
    records: fc.dictionary(fc.constantFrom('a', 'b', 'c'), fc.nat(3), { noNullPrototype: true }),
    microtaskCount: fc.nat(12),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(change, { minLength: 1 }), async changes => {
      const counters = await openCounters();
      for (const { records, microtaskCount } of changes) {
        counters.setRecords(records);
        for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
      }
      await flushPromises();

      expect((await openCounters(counters.disk)).records).toEqual(changes.at(-1).records);
    }),
  );
});

test('an unchanged record is not written again', async () => {
  const counters = await openCounters();
  counters.setRecords({ a: 1, b: 1 });
  await counters.flush();

  counters.setRecords({ a: 1, b: 2 });
  await counters.flush();

  expect(counters.gate.writeCount).toBe(3);
});

test.each(['{"version":1,"val', '{"version":1,"value":"text"}', '{"version":2,"value":1}'])(
  'the unreadable record %s is kept, and the others open',
  async storedText => {
    const disk = createFakeDisk();
    disk.records.set('counter:a', storedText);
    disk.records.set('counter:b', '{"version":1,"value":7}');

    const counters = await openCounters(disk);
    await counters.flush();

    expect(counters.records).toEqual({ b: 7 });
    expect(disk.records.get('counter:a')).toBe(storedText);
  },
);

test('a write that fails on a full disk is reported, and succeeds once there is space', async () => {
  const counters = await openCounters();
  counters.disk.isFull = true;
  counters.setRecords({ a: 1 });
  expect(await counters.flush()).toBe(false);

  counters.disk.isFull = false;
  await counters.flush();

  expect(counters.failingChanges).toEqual([true, false]);
  expect((await openCounters(counters.disk)).records).toEqual({ a: 1 });
});
