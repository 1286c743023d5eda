import type { DemoTrail } from './demoTrail';
import { HOUSEHOLD_TRAIL } from './householdTrail';
import { SHOP_TRAIL } from './shopTrail';
import { STORY_TRAIL } from './storyTrail';

export const DEMO_TRAILS: DemoTrail[] = [STORY_TRAIL, SHOP_TRAIL, HOUSEHOLD_TRAIL];
