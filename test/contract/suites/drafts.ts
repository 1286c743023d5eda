import { trailDraftSchema } from '@glimmerlane/core/model/draft';
import { expect, test } from 'vitest';
import { expectRefusal } from '../../support/expectRefusal';
import {
  createDraftInput,
  createRoutedTrail,
  createStops,
  createTrailId,
  registerUser,
} from '../../support/testClient';
import type { ContractContext } from '../ContractContext';

export function describeDrafts({ url, visitor, walker, organiser }: ContractContext) {
  function saveNewDraft(overrides = {}) {
    return organiser.saveDraft(createTrailId(), createDraftInput(overrides));
  }

  test('a minimal body creates a draft with defaults', async () => {
    const stops = createStops().map(({ id, order, name, location }) => ({
      id,
      order,
      name,
      location,
    }));

    const draft = await organiser.saveDraft(createTrailId(), {
      name: 'Ivy',
      kind: 'household',
      stops,
    });

    expect(draft).toMatchObject({ revision: 1, status: 'draft', magicWord: null, hasStory: false });
    expect(draft.stops[0]).toMatchObject({ radiusM: 25, letterIndex: null, atRouteM: null });
  });

  test('empty optional texts mean none', async () => {
    const stops = createStops().map(stop => ({ ...stop, chapterText: ' ' }));

    const draft = await saveNewDraft({ magicWord: '', treatText: '', stops });

    expect(draft).toMatchObject({ magicWord: null, treatText: null, hasStory: false });
  });

  test('stops come back in their order, whatever their position in the body', async () => {
    const draft = await saveNewDraft({ stops: createStops().reverse() });

    expect(draft.stops.map(stop => stop.name)).toEqual(['House 1', 'House 2', 'House 3']);
  });

  test('text is stored as it was typed', async () => {
    const name = `Tŷ 🎄 '); DROP TABLE trails; -- \\ "$1"`;

    const { id } = await saveNewDraft({ name, stops: [{ ...createStops()[0], name }] });

    expect(await organiser.getDraft(id)).toMatchObject({ name, stops: [{ name }] });
  });

  test('a stale copy does not overwrite a newer draft', async () => {
    const draft = await saveNewDraft();
    await organiser.saveDraft(draft.id, { ...draft, name: 'Newer', baseRevision: 1 });

    await expectRefusal(
      organiser.saveDraft(draft.id, { ...draft, name: 'Stale', baseRevision: 1 }),
      'stale_revision',
    );

    expect((await organiser.getDraft(draft.id)).name).toBe('Newer');
  });

  test('repeating a save whose reply was lost succeeds', async () => {
    const draft = await createRoutedTrail(organiser);
    draft.stops[1].name = 'The Old Bakery';
    const input = { ...draft, baseRevision: draft.revision };
    const { stops, guideLines } = await organiser.saveDraft(draft.id, input);

    expect(await organiser.saveDraft(draft.id, input)).toMatchObject({ stops, guideLines });
  });

  test('a 101st stop is refused with the limit', async () => {
    const stops = createStops(Array.from({ length: 101 }, (_, index) => [index, 0]));

    await expectRefusal(saveNewDraft({ stops }), 'invalid_input', '100 stops');
  });

  test('a body over 1 MB is refused with the limit', async () => {
    await expectRefusal(saveNewDraft({ description: 'x'.repeat(2 ** 20) }), 'too_large', '1 MB');
  });

  test('a draft is reachable only by its owner', async () => {
    const { id } = await saveNewDraft();

    await expectRefusal(visitor.getTrail(id), 'not_found', 'Trail not found');
    await expectRefusal(visitor.getDraft(id), 'unauthenticated');
    await expectRefusal(walker.getDraft(id), 'forbidden');
    await expectRefusal(walker.saveDraft(id, createDraftInput()), 'forbidden');
  });

  test('generating the route adds geometry, distances and lines for both guides', async () => {
    const draft = trailDraftSchema.strict().parse(await createRoutedTrail(organiser));

    expect(draft.routeGeometry?.type).toBe('LineString');
    expect(draft.stops[2].atRouteM).toBeCloseTo(draft.lengthM);
    expect(new Set(draft.guideLines.map(line => line.guide))).toEqual(new Set(['santa', 'elf']));
  });

  test('an impossible route is refused and leaves the draft intact', async () => {
    const draft = await saveNewDraft({
      stops: createStops([
        [0, 0],
        [30_000, 0],
      ]),
    });

    await expectRefusal(
      organiser.generateRoute(draft.id),
      'no_route',
      'Could not find a walking route',
    );

    expect(await organiser.getDraft(draft.id)).toEqual(draft);
  });

  test('a routed draft can be sent back as it was received', async () => {
    const { revision, updatedAt, ...draft } = await createRoutedTrail(organiser);

    expect(await organiser.saveDraft(draft.id, draft)).toMatchObject(draft);
  });

  test('guide lines are kept when a save leaves them out', async () => {
    const draft = await createRoutedTrail(organiser);
    draft.guideLines[0].text = 'Off we go!';
    await organiser.saveDraft(draft.id, draft);

    const savedDraft = await organiser.saveDraft(draft.id, createDraftInput({ name: 'Renamed' }));

    expect(savedDraft.guideLines).toEqual(draft.guideLines);
  });

  test('an organiser lists their own trails, except deleted ones', async () => {
    const user = await registerUser(url);
    const keptTrail = await createRoutedTrail(user);
    await user.archiveTrail((await createRoutedTrail(user)).id);

    expect((await user.listOwnedTrails()).trails).toMatchObject([
      { id: keptTrail.id, status: 'draft', stopCount: 3, lengthM: keptTrail.lengthM },
    ]);
  });
}
