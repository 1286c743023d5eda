import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../kit/EmptyState';
import { EditorScreen } from './EditorScreen';

/** Replaces the form of a stop or a guide line that a newer version of the draft lacks. */
export function RemovedItemScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EditorScreen title={t('organise.overview.title')}>
      <EmptyState title={t('organise.removed.title')} message={t('organise.removed.message')} />
    </EditorScreen>
  );
}
