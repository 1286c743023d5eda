import { toLngLat } from '@glimmerlane/core/geo/projection';
import type { Place, SearchResults } from '@glimmerlane/core/model/trail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStackNavigation } from '../../navigation/stack';
import { viewRequested } from '../../state/explore/exploreSlice';
import { useAppDispatch } from '../../state/hooks';
import { EmptyState } from '../kit/EmptyState';
import { Icon } from '../kit/Icon';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { TrailRow } from '../trail/TrailRow';

const PLACE_KINDS = {
  settlement: { icon: 'home-group', zoom: 13.5 },
  street: { icon: 'road-variant', zoom: 15.5 },
} as const;

export function SearchResultList({ trails, places }: SearchResults): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();

  function showPlace({ centre, kind }: Place): void {
    dispatch(viewRequested({ centre: toLngLat(centre), zoom: PLACE_KINDS[kind].zoom }));
    navigation.goBack();
  }

  if (trails.length === 0 && places.length === 0) {
    return (
      <View>
        <EmptyState
          icon="map-search-outline"
          title={t('explore.search.emptyTitle')}
          message={t('explore.search.emptyMessage')}
        />
      </View>
    );
  }
  return (
    <>
      {trails.length > 0 && (
        <Section title={t('explore.search.trails')}>
          <View>
            {trails.map(trail => (
              <TrailRow key={trail.id} trail={trail} />
            ))}
          </View>
        </Section>
      )}
      {places.length > 0 && (
        <Section title={t('explore.search.places')}>
          <View>
            {places.map((place, index) => (
              <ListRow
                key={index}
                title={place.name}
                subtitle={place.locality ?? undefined}
                leading={<Icon name={PLACE_KINDS[place.kind].icon} color="quietText" />}
                onPress={() => showPlace(place)}
              />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}
