import { GUIDES } from '@glimmerlane/core/model/guide';
import type { Guide } from '@glimmerlane/core/model/guide';
import { useState } from 'react';
import { useAppSelector } from '../../state/hooks';
import { selectInstalledGuides } from '../../state/packs/packsSlice';
import { selectLatestWalk } from '../../state/walks/walksSlice';
import { getPackReference } from '../../storage/packFiles';
import type { AvailableTrail } from './useTrailDetail';

export interface GuideChoice {
  guide: Guide;
  availableGuides: readonly Guide[];
  installedGuides: readonly Guide[];
  chooseGuide(guide: Guide): void;
}

/** Santa at first, or the guide of the last walk here. A voice that cannot be had is never chosen. */
export function useGuideChoice({
  trail,
  pack,
  isOffline,
  isUnpublished,
}: AvailableTrail): GuideChoice {
  const [chosenGuide, chooseGuide] = useState<Guide>();
  const lastGuide = useAppSelector(state => selectLatestWalk(state, trail.id)?.guide);
  const installedGuides =
    useAppSelector(state => pack && selectInstalledGuides(state, getPackReference(pack))) ?? [];

  const availableGuides = isOffline || isUnpublished ? installedGuides : GUIDES;
  const preferredGuide = chosenGuide ?? lastGuide ?? 'santa';
  const guide = availableGuides.includes(preferredGuide)
    ? preferredGuide
    : (availableGuides[0] ?? preferredGuide);
  return { guide, availableGuides, installedGuides, chooseGuide };
}
