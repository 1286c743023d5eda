import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../navigation/stack';
import type { WalkProps } from '../../navigation/withWalk';
import { useAppSelector, useServices, useWalkController } from '../../state/hooks';
import { selectIsPocketMode } from '../../state/walks/walkSettingsSlice';
import { colors, spacing } from '../../theme/theme';
import { ListRow } from '../kit/ListRow';
import { SwitchRow } from '../kit/SwitchRow';

/** The rows above the stop list in the drawer. */
export function WalkOptions({ walk, pack }: WalkProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { device } = useServices();
  const { resumeWalk, setPocketMode } = useWalkController();
  const isPocketMode = useAppSelector(selectIsPocketMode);
  return (
    <View style={styles.options}>
      {walk.manualMode ? (
        <>
          <ListRow title={t('walk.useLocation')} onPress={() => resumeWalk(walk.id)} />
          <ListRow
            title={t('common.openSettings')}
            subtitle={t('walk.settingsHint')}
            onPress={device.lifecycle.openSettings}
          />
        </>
      ) : (
        <SwitchRow
          title={t('walk.pocketMode')}
          subtitle={t(isPocketMode ? 'walk.pocketModeOn' : 'walk.pocketModeOff')}
          isOn={isPocketMode}
          onChange={setPocketMode}
        />
      )}
      {pack.hasStory && (
        <ListRow
          title={t('walk.story.title')}
          onPress={() => navigation.navigate('Story', { walkId: walk.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    paddingVertical: spacing.xs,
    marginBottom: spacing.xs,
    borderColor: colors.border,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
