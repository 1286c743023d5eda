import { getStopName } from '@glimmerlane/core/editing/draftContent';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, targetSizes } from '../../../theme/theme';
import { AppText } from '../../kit/AppText';
import { layout } from '../../kit/layout';
import { Row } from '../../kit/Row';
import { Touchable } from '../../kit/Touchable';
import { Badge } from '../Badge';
import type { DraftStopHandle } from './useDraftStop';

interface StopButtonProps extends Pick<DraftStopHandle, 'stop' | 'index'> {
  caption: string;
  /** The name is cut short, because controls share its space. */
  nameLineCount: number;
  isHighlighted?: boolean;
  trailing?: ReactNode;
  onPress(): void;
}

export function StopButton({
  stop,
  index,
  caption,
  nameLineCount,
  isHighlighted,
  trailing,
  onPress,
}: StopButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Row style={styles.row}>
        <Badge isHighlighted={isHighlighted}>{index + 1}</Badge>
        <View style={layout.fill}>
          <AppText variant="label" numberOfLines={nameLineCount}>
            {getStopName(stop, index)}
          </AppText>
          <AppText variant="caption" color="quietText">
            {caption}
          </AppText>
        </View>
        {trailing}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: targetSizes.regular, paddingRight: spacing.xs },
});
