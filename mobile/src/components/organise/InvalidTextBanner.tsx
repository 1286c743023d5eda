import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/stack';
import { selectSaveStatus } from '../../state/drafts/draftSelectors';
import { useAppSelector } from '../../state/hooks';
import { Banner } from '../kit/Banner';
import { useDraft } from './draftContext';

export function InvalidTextBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { trailId } = useDraft();
  const isInvalid = useAppSelector(state => selectSaveStatus(state, trailId) === 'invalid');
  if (!isInvalid) return null;
  return (
    <Banner
      tone="warning"
      message={t('organise.sync.invalid')}
      action={{
        label: t('organise.sync.showInvalid'),
        onPress: () => navigation.navigate('Publish', { trailId }),
      }}
    />
  );
}
