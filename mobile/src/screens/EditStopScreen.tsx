import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/kit/Button';
import { Row } from '../components/kit/Row';
import { useDraft } from '../components/organise/draftContext';
import { EditorScreen } from '../components/organise/EditorScreen';
import { RemovedItemScreen } from '../components/organise/RemovedItemScreen';
import { RemoveStopButton } from '../components/organise/stops/RemoveStopButton';
import { StopFields } from '../components/organise/stops/StopFields';
import { StopOrderButton } from '../components/organise/stops/StopOrderButton';
import { useDraftStop } from '../components/organise/stops/useDraftStop';
import type { ScreenProps } from '../navigation/routes';

export function EditStopScreen({ navigation, route }: ScreenProps<'EditStop'>): ReactElement {
  const { t } = useTranslation();
  const { stops } = useDraft().content;
  const draftStop = useDraftStop(route.params.stopId);
  if (draftStop === null) return <RemovedItemScreen />;

  const { stop, index } = draftStop;
  const nextStop = stops.at(index + 1);
  const footer = (
    <Row gap="sm" isWrapping>
      {nextStop && (
        <Button
          variant="secondary"
          label={t('organise.stop.next')}
          style={styles.footerButton}
          onPress={() => navigation.setParams({ stopId: nextStop.id })}
        />
      )}
      <Button label={t('common.done')} style={styles.footerButton} onPress={navigation.goBack} />
    </Row>
  );
  return (
    <EditorScreen
      key={stop.id}
      title={t('organise.stop.title', { number: index + 1, total: stops.length })}
      headerAction={<RemoveStopButton stop={stop} index={index} onRemoved={navigation.goBack} />}
      footer={footer}
    >
      <StopFields {...draftStop} />
      {stops.length > 1 && <StopOrderButton stopId={stop.id} />}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  footerButton: { flexGrow: 1 },
});
