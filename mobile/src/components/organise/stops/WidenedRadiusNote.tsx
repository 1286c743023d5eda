import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../kit/AppText';
import type { DraftStopHandle } from './useDraftStop';

export function WidenedRadiusNote({ snap }: Pick<DraftStopHandle, 'snap'>): ReactElement | null {
  const { t } = useTranslation();
  if (!snap?.widenedFromRadiusM) return null;
  return (
    <AppText variant="caption" color="quietText">
      {t('organise.route.widenedStop', { fromM: snap.widenedFromRadiusM })}
    </AppText>
  );
}
