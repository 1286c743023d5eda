import { getStopName } from '@glimmerlane/core/editing/draftContent';
import { findEditorProblems, listCurrentSnaps } from '@glimmerlane/core/editing/editorProblems';
import { LIMITS } from '@glimmerlane/core/model/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../kit/AppText';
import { DistantStopBanner } from '../DistantStopBanner';
import { useDraft } from '../draftContext';
import { describeRoute } from '../formatTrail';
import type { RouteGeneration } from '../useRouteGeneration';

interface RouteSummaryProps {
  routeGeneration: RouteGeneration;
}

export function RouteSummary({ routeGeneration }: RouteSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { content, serverDraft } = useDraft();

  if (content.stops.length < LIMITS.minStopCount) {
    return (
      <AppText color="quietText" isCentered>
        {t('organise.map.minimum', { minimum: LIMITS.minStopCount })}
      </AppText>
    );
  }

  const distantStop = findEditorProblems(content, serverDraft).find(
    problem => problem.code === 'stopOutOfReach',
  );
  if (distantStop) {
    return <DistantStopBanner stopId={distantStop.stopId} routeGeneration={routeGeneration} />;
  }

  const widenedNames = listCurrentSnaps(content, serverDraft).flatMap((snap, index) =>
    snap.widenedFromRadiusM === null ? [] : getStopName(content.stops[index], index),
  );
  return (
    <View role="status" aria-live="polite">
      <AppText variant="label" isCentered>
        {describeRoute(content, serverDraft)}
      </AppText>
      {widenedNames.length > 0 && (
        <AppText variant="caption" color="quietText" isCentered>
          {t('organise.route.widened', { count: widenedNames.length, name: widenedNames[0] })}
        </AppText>
      )}
    </View>
  );
}
