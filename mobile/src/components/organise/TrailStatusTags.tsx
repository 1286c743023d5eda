import type { TrailStatus } from '@glimmerlane/core/model/draft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../kit/Tag';

interface TrailStatusTagsProps {
  status: TrailStatus;
  hasUnpublishedChanges: boolean;
}

export function TrailStatusTags({
  status,
  hasUnpublishedChanges,
}: TrailStatusTagsProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`organise.status.${status}`);
  if (status !== 'published') return <Tag icon="pencil-outline" label={label} />;
  return (
    <>
      <Tag icon="lightbulb-on" tone="success" label={label} />
      {hasUnpublishedChanges && <Tag icon="pencil-outline" label={t('organise.status.changed')} />}
    </>
  );
}
