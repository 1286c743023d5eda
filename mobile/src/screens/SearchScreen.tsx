import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchBar } from '../components/explore/SearchBar';
import { SearchResultList } from '../components/explore/SearchResultList';
import { useSearch } from '../components/explore/useSearch';
import { EmptyState } from '../components/kit/EmptyState';
import { LoadingState } from '../components/kit/LoadingState';
import { Screen } from '../components/kit/Screen';
import { ScreenBody } from '../components/kit/ScreenBody';
import { StatusPill } from '../components/kit/StatusPill';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { status, results } = useSearch(text);
  return (
    <Screen isScrollable={false}>
      <SearchBar text={text} onChangeText={setText} />
      <ScreenBody>
        {status === 'tooShort' && (
          <View>
            <EmptyState
              icon="map-search-outline"
              title={t('explore.search.promptTitle')}
              message={t('explore.search.promptMessage')}
            />
          </View>
        )}
        {status === 'loading' && <LoadingState />}
        {status === 'offline' && (
          <StatusPill icon="cloud-off-outline" label={t('explore.showingSaved')} />
        )}
        {results && <SearchResultList {...results} />}
      </ScreenBody>
    </Screen>
  );
}
