import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../../navigation/stack';
import { floatingShadow } from '../../../theme/theme';
import { Button } from '../../kit/Button';
import { IconButton } from '../../kit/IconButton';
import { Row } from '../../kit/Row';
import { useDraft } from '../draftContext';

interface MapToolbarProps {
  isMoving: boolean;
  /** The alternative to a press on the map, for screen readers. */
  onPlaceAtCentre(): void;
}

export function MapToolbar({ isMoving, onPlaceAtCentre }: MapToolbarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { trailId } = useDraft();
  return (
    <Row gap="sm" isWrapping style={styles.toolbar}>
      <IconButton
        icon="arrow-left"
        accessibilityLabel={t('common.back')}
        style={floatingShadow}
        onPress={navigation.goBack}
      />
      <View style={styles.spacer} />
      <IconButton
        icon="magnify"
        accessibilityLabel={t('organise.map.search')}
        style={floatingShadow}
        onPress={() => navigation.navigate('EditArea', { trailId })}
      />
      <IconButton
        icon={isMoving ? 'crosshairs' : 'map-marker-plus-outline'}
        accessibilityLabel={t(isMoving ? 'organise.map.moveToCentre' : 'organise.map.addAtCentre')}
        style={floatingShadow}
        onPress={onPlaceAtCentre}
      />
      <Button
        variant="secondary"
        label={t('organise.map.list')}
        style={floatingShadow}
        onPress={() => navigation.navigate('EditStopList', { trailId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { pointerEvents: 'box-none' },
  spacer: { flex: 1 },
});
