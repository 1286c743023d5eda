import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSaveStatus } from '../../state/drafts/draftSelectors';
import type { SaveStatus } from '../../state/drafts/draftSelectors';
import { useAppSelector } from '../../state/hooks';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { Row } from '../kit/Row';
import { useDraft } from './draftContext';

const LOCAL_ONLY = { icon: 'cellphone-check', textKey: 'local' } as const;

const PRESENTATIONS = {
  saved: { icon: 'cloud-check-outline', textKey: 'saved' },
  saving: { icon: 'cloud-upload-outline', textKey: 'saving' },
  waiting: { icon: 'cloud-off-outline', textKey: 'waiting' },
  signedOut: LOCAL_ONLY,
  invalid: LOCAL_ONLY,
  conflict: LOCAL_ONLY,
  refused: LOCAL_ONLY,
} as const satisfies Record<SaveStatus, object>;

export function SaveStatusLine(): ReactElement {
  const { t } = useTranslation();
  const { trailId } = useDraft();
  const { icon, textKey } =
    PRESENTATIONS[useAppSelector(state => selectSaveStatus(state, trailId))];
  return (
    <Row gap="sm">
      <Icon name={icon} size={18} color="quietText" />
      <AppText variant="caption" color="quietText" style={layout.shrink}>
        {t(`organise.sync.${textKey}`)}
      </AppText>
    </Row>
  );
}
