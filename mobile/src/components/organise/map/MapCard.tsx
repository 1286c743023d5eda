import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme/theme';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import type { RouteGeneration } from '../useRouteGeneration';
import { RouteButton } from './RouteButton';
import { RouteSummary } from './RouteSummary';
import { SelectedStopControls } from './SelectedStopControls';
import type { StopPlacement } from './useStopPlacement';

interface MapCardProps {
  placement: StopPlacement;
  routeGeneration: RouteGeneration;
  onGenerate(): void;
}

/** The controls below the map: for the selected stop, or else for the whole route. */
export function MapCard({ placement, routeGeneration, onGenerate }: MapCardProps): ReactElement {
  const { t } = useTranslation();
  const { selection, isMoving, setIsMoving } = placement;
  if (isMoving) {
    return (
      <Button variant="secondary" label={t('common.cancel')} onPress={() => setIsMoving(false)} />
    );
  }
  return (
    <Card isFloating style={styles.card}>
      {/* It scrolls only when large text would push the button off the screen. */}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {selection ? (
          <SelectedStopControls draftStop={selection} onMove={() => setIsMoving(true)} />
        ) : (
          <RouteSummary routeGeneration={routeGeneration} />
        )}
      </ScrollView>
      <RouteButton isGenerating={routeGeneration.isGenerating} onGenerate={onGenerate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: spacing.md },
  content: { gap: spacing.sm },
});
