import type { Guide } from '../../model/guide';
import { ELF_PHRASEBOOK } from './elf';
import type { Phrasebook } from './phrasebook';
import { SANTA_PHRASEBOOK } from './santa';

export const PHRASEBOOKS: Record<Guide, Phrasebook> = {
  santa: SANTA_PHRASEBOOK,
  elf: ELF_PHRASEBOOK,
};
