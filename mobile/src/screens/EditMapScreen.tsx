import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../components/kit/LoadingState';
import { Screen } from '../components/kit/Screen';
import { useDraft } from '../components/organise/draftContext';
import { StopMap } from '../components/organise/map/StopMap';
import { useInitialBounds } from '../components/organise/map/useInitialBounds';
import type { ScreenProps } from '../navigation/routes';

export function EditMapScreen({ route }: ScreenProps<'EditMap'>): ReactElement {
  const { stopId = null, searchedBounds } = route.params;
  const { t } = useTranslation();
  const initialBounds = useInitialBounds(useDraft().content, stopId);
  if (initialBounds === null) {
    return (
      <Screen title={t('organise.map.title')}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <StopMap
      initialBounds={searchedBounds ?? initialBounds}
      initialStopId={stopId}
      searchedBounds={searchedBounds}
    />
  );
}
