import type { ColorName } from '../../theme/theme';
import type { IconName } from './Icon';

export const tones = {
  neutral: { color: 'quietText', icon: 'information-outline' },
  success: { color: 'holly', icon: 'check-circle' },
  warning: { color: 'gold', icon: 'alert-outline' },
  error: { color: 'berryText', icon: 'alert-circle' },
} satisfies Record<string, { color: ColorName; icon: IconName }>;

export type Tone = keyof typeof tones;
