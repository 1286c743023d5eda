import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountButton } from '../components/account/AccountButton';
import { Button } from '../components/kit/Button';
import { TabScreen } from '../components/kit/TabScreen';
import { OrganiserSignInPrompt } from '../components/organise/OrganiserSignInPrompt';
import { OwnedTrailList } from '../components/organise/OwnedTrailList';
import { useStackNavigation } from '../navigation/stack';
import { createDraft } from '../state/drafts/draftThunks';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectOwnerId } from '../state/session/sessionSlice';

export function OrganiseScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const ownerId = useAppSelector(selectOwnerId);
  const frameProps = { title: t('common.tabs.Organise'), headerAction: <AccountButton /> };

  if (ownerId === null) {
    return (
      <TabScreen {...frameProps}>
        <OrganiserSignInPrompt />
      </TabScreen>
    );
  }

  const createButton = (
    <Button
      icon="plus"
      label={t('organise.list.create')}
      onPress={() =>
        navigation.navigate('EditDetails', { trailId: dispatch(createDraft(ownerId)), isNew: true })
      }
    />
  );
  return (
    <TabScreen {...frameProps} isScrollable={false} footer={createButton}>
      <OwnedTrailList />
    </TabScreen>
  );
}
