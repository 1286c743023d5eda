import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../text/describeError';
import { Banner } from '../kit/Banner';
import { StatusPill } from '../kit/StatusPill';
import type { LookupState } from './useTrailLookup';

interface LookupNoticeProps {
  lookup: LookupState;
}

export function LookupNotice({ lookup }: LookupNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  switch (lookup.status) {
    case 'idle':
      return null;
    case 'searching':
      return <StatusPill icon="map-search-outline" label={t('scan.opening')} />;
    case 'notFound':
      return <Banner tone="error" message={t('trail.notFoundTitle')} />;
    case 'failed':
      return (
        <Banner
          tone="error"
          message={describeError(lookup.error)}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: lookup.retry }}
        />
      );
  }
}
