import { NO_FRAME_ID } from '@glimmerlane/core/model/photo';
import type { ComponentType } from 'react';
import { BaublesFrame } from './frames/BaublesFrame';
import { CandyCaneFrame } from './frames/CandyCaneFrame';
import { FairyLightsFrame } from './frames/FairyLightsFrame';
import type { FrameProps } from './frames/frameLayout';
import { GiftWrapFrame } from './frames/GiftWrapFrame';
import { GingerbreadFrame } from './frames/GingerbreadFrame';
import { HollyFrame } from './frames/HollyFrame';
import { JumperFrame } from './frames/JumperFrame';
import { PostcardFrame } from './frames/PostcardFrame';
import { SnowFrame } from './frames/SnowFrame';
import { VillageFrame } from './frames/VillageFrame';

// Stored photos refer to these keys, so never rename or remove one.
const FRAMES = {
  [NO_FRAME_ID]: undefined,
  fairyLights: FairyLightsFrame,
  postcard: PostcardFrame,
  holly: HollyFrame,
  snow: SnowFrame,
  candyCane: CandyCaneFrame,
  baubles: BaublesFrame,
  jumper: JumperFrame,
  gingerbread: GingerbreadFrame,
  village: VillageFrame,
  giftWrap: GiftWrapFrame,
};

export const FRAME_ARTWORK: Record<string, ComponentType<FrameProps> | undefined> = FRAMES;

export const FRAME_IDS = Object.keys(FRAMES) as (keyof typeof FRAMES)[];
