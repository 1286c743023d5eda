import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { layout } from './layout';
import { Row } from './Row';
import { tones } from './tones';
import type { Tone } from './tones';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

export function Banner({ message, tone = 'neutral', icon, action }: BannerProps): ReactElement {
  const { color, icon: toneIcon } = tones[tone];
  const borderColor = tone === 'neutral' ? colors.border : colors[color];
  return (
    <Card
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { borderColor }]}
    >
      <Row>
        <Icon name={icon ?? toneIcon} color={color} />
        <AppText style={layout.fill}>{message}</AppText>
      </Row>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderWidth: 1 },
});
