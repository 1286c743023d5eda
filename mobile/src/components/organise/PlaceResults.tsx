import type { Place } from '@glimmerlane/core/model/trail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useSearchByNameQuery } from '../../state/queries/trailQueries';
import { EmptyState } from '../kit/EmptyState';
import { ErrorState } from '../kit/ErrorState';
import { LoadingState } from '../kit/LoadingState';
import { MenuRow } from './MenuRow';

const SEARCH_DEBOUNCE_MS = 250;
const MIN_SEARCH_LENGTH = 2;

interface PlaceResultsProps {
  searchText: string;
  onSelect(place: Place): void;
}

export function PlaceResults({ searchText, onSelect }: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();
  const [query] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const isTooShort = query.length < MIN_SEARCH_LENGTH;
  const { data, error, refetch } = useSearchByNameQuery(query, { skip: isTooShort });

  if (isTooShort) {
    return (
      <EmptyState
        icon="map-search-outline"
        title={t('organise.area.promptTitle')}
        message={t('organise.area.promptMessage')}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) return <LoadingState />;
  if (data.places.length === 0) {
    return (
      <EmptyState title={t('organise.area.emptyTitle')} message={t('organise.area.emptyMessage')} />
    );
  }
  return (
    <View>
      {data.places.map(place => (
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
