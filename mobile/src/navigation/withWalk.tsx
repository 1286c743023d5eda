import type { TrailPack } from '@glimmerlane/core/model/pack';
import type { Walk } from '@glimmerlane/core/model/walk';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/kit/EmptyState';
import { Screen } from '../components/kit/Screen';
import { useAppSelector } from '../state/hooks';
import { selectWalkPack } from '../state/walks/walkSelectors';
import { selectWalk } from '../state/walks/walksSlice';
import type { ScreenProps } from './routes';
import type { WalkRoutes } from './walkScreens';

export interface WalkProps {
  walk: Walk;
  pack: TrailPack;
}

export type WalkScreenProps<Name extends keyof WalkRoutes> = ScreenProps<Name> & WalkProps;

/** Gives a screen the walk that its route names and that walk's pack. */
export function withWalk<Name extends keyof WalkRoutes>(
  WalkScreen: ComponentType<WalkScreenProps<Name>>,
): ComponentType<ScreenProps<Name>> {
  return function WalkLoader(props): ReactElement {
    const { t } = useTranslation();
    const { walkId } = props.route.params as WalkRoutes[Name];
    const walk = useAppSelector(state => selectWalk(state, walkId));
    const pack = useAppSelector(state => selectWalkPack(state, walkId));
    if (walk && pack) return <WalkScreen {...props} walk={walk} pack={pack} />;
    return (
      <Screen title={t('common.tabs.MyWalks')}>
        <EmptyState
          icon="download-off-outline"
          title={t('walk.missingTitle')}
          message={t('walk.missingMessage')}
        />
      </Screen>
    );
  };
}
