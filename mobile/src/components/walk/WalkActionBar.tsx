import type { Walk } from '@glimmerlane/core/model/walk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector, useWalkController } from '../../state/hooks';
import { selectIsMuted } from '../../state/walks/walkSettingsSlice';
import { colors, radii, spacing, targetSizes } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import type { IconName } from '../kit/Icon';
import { layout } from '../kit/layout';
import { Row } from '../kit/Row';
import { Touchable } from '../kit/Touchable';
import { useGuidanceValue } from './useGuidanceValue';

interface BarButtonProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  onPress(): void;
}

function BarButton({ icon, label, isPrimary = false, onPress }: BarButtonProps): ReactElement {
  const color = isPrimary ? 'night' : 'text';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[layout.centered, styles.button, isPrimary && styles.primaryButton]}
    >
      <Icon name={icon} color={color} />
      <AppText
        variant="label"
        color={color}
        isCentered
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function WalkActionBar({ walk }: { walk: Walk }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useStackNavigation();
  const walkController = useWalkController();
  const isMuted = useAppSelector(selectIsMuted);
  const targetStopId = useGuidanceValue(walk.id, guidance => guidance.targetStopId);
  const isActive = walk.state === 'active';

  function openMyWalks(): void {
    navigation.popTo('Tabs', { screen: 'MyWalks' });
  }

  function leaveWalk(): void {
    walkController.leaveWalk(walk.id);
    openMyWalks();
  }

  return (
    <Row gap="sm" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {isActive ? (
        <>
          {walk.manualMode && targetStopId !== null ? (
            <BarButton
              isPrimary
              icon="check-bold"
              label={t('walk.arrivedByHand')}
              onPress={() => walkController.tickStop(walk.id, targetStopId)}
            />
          ) : (
            <BarButton icon="replay" label={t('walk.sayAgain')} onPress={walkController.sayAgain} />
          )}
          <BarButton
            icon={isMuted ? 'volume-off' : 'volume-high'}
            label={t(isMuted ? 'walk.unmute' : 'walk.mute')}
            onPress={() => walkController.setMuted(!isMuted)}
          />
          <BarButton icon="pause" label={t('walk.pause')} onPress={walkController.pauseWalk} />
        </>
      ) : (
        <>
          <BarButton icon="arrow-left" label={t('common.back')} onPress={openMyWalks} />
          <BarButton
            isPrimary
            icon="play"
            label={t('walk.launch.resume')}
            onPress={() => walkController.resumeWalk(walk.id)}
          />
        </>
      )}
      <BarButton icon="exit-run" label={t('walk.leave')} onPress={leaveWalk} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'stretch',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    backgroundColor: colors.card,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: targetSizes.large,
    paddingHorizontal: spacing.xs,
    minHeight: targetSizes.large + spacing.xs,
    backgroundColor: colors.raised,
    borderRadius: radii.card,
  },
  primaryButton: { flexGrow: 3, backgroundColor: colors.gold },
  label: { fontSize: 13, lineHeight: 18 },
});
