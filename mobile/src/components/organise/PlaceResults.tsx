import type { Place } from '@glimmerlane/core/model/trail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSearch } from '../explore/useSearch';
import { EmptyState } from '../kit/EmptyState';
import { LoadingState } from '../kit/LoadingState';
import { MenuRow } from './MenuRow';

interface PlaceResultsProps {
  searchText: string;
  onSelect(place: Place): void;
}

export function PlaceResults({ searchText, onSelect }: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();
  const { status, results } = useSearch(searchText);

  if (status === 'tooShort') {
    return (
      <EmptyState
        icon="map-search-outline"
        title={t('organise.area.promptTitle')}
        message={t('organise.area.promptMessage')}
      />
    );
  }
  if (status === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (!results) return <LoadingState />;
  if (results.places.length === 0) {
    return (
      <EmptyState title={t('organise.area.emptyTitle')} message={t('organise.area.emptyMessage')} />
    );
  }
  return (
    <View>
      {results.places.map(place => (
        <MenuRow
          key={`${place.name} ${place.centre.lat} ${place.centre.lng}`}
          icon={place.kind === 'street' ? 'road-variant' : 'home-group'}
          title={place.name}
          subtitle={place.locality ?? undefined}
          onPress={() => onSelect(place)}
        />
      ))}
    </View>
  );
}
