import type { Bounds } from '@glimmerlane/core/model/geometry';
import type { Place } from '@glimmerlane/core/model/trail';
import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/kit/Button';
import { Screen } from '../components/kit/Screen';
import { TextField } from '../components/kit/TextField';
import { useDraft, useEditDraft } from '../components/organise/draftContext';
import { getPlaceBounds } from '../components/organise/map/editorBounds';
import { PlaceResults } from '../components/organise/PlaceResults';
import type { ScreenProps } from '../navigation/routes';

export function EditAreaScreen({ navigation, route }: ScreenProps<'EditArea'>): ReactElement {
  const { isNew = false } = route.params;
  const { t } = useTranslation();
  const { trailId, content } = useDraft();
  const editDraft = useEditDraft();
  const [searchText, setSearchText] = useState('');

  /** Replaces the steps of a new trail, so that leaving the map opens the trail's overview. */
  function openNewMap(searchedBounds?: Bounds): void {
    const state = navigation.getState();
    const routes = [
      state.routes[0],
      { name: 'TrailEditor', params: { trailId } },
      { name: 'EditMap', params: { trailId, searchedBounds } },
    ];
    navigation.dispatch(CommonActions.reset({ ...state, index: routes.length - 1, routes }));
  }

  function selectPlace(place: Place): void {
    if (content.stops.length === 0)
      editDraft({ type: 'updateTrail', changes: { centre: place.centre } });
    const searchedBounds = getPlaceBounds(place);
    if (isNew) openNewMap(searchedBounds);
    else navigation.popTo('EditMap', { trailId, searchedBounds });
  }

  return (
    <Screen
      title={t('organise.area.title')}
      footer={
        isNew && <Button variant="secondary" label={t('organise.area.skip')} onPress={openNewMap} />
      }
    >
      <TextField
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
        label={t('organise.area.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PlaceResults searchText={searchText} onSelect={selectPlace} />
    </Screen>
  );
}
