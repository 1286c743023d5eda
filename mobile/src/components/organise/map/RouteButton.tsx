import { getRouteStatus } from '@glimmerlane/core/editing/editorProblems';
import { LIMITS } from '@glimmerlane/core/model/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/stack';
import { Button } from '../../kit/Button';
import { useDraft } from '../draftContext';

interface RouteButtonProps {
  isGenerating: boolean;
  onGenerate(): void;
}

/** The map's main action: generate the route, or leave once it is current. */
export function RouteButton({ isGenerating, onGenerate }: RouteButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { content, serverDraft } = useDraft();
  const routeStatus = getRouteStatus(content, serverDraft);
  if (routeStatus === 'current') {
    return <Button label={t('common.done')} onPress={navigation.goBack} />;
  }
  return (
    <Button
      icon="string-lights"
      label={t(routeStatus === 'stale' ? 'organise.route.regenerate' : 'organise.route.generate')}
      isDisabled={content.stops.length < LIMITS.minStopCount}
      isLoading={isGenerating}
      onPress={onGenerate}
    />
  );
}
