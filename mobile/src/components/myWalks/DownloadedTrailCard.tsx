import type { TrailPack } from '@glimmerlane/core/model/pack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/stack';
import { useAppDispatch } from '../../state/hooks';
import { removePackIfUnused } from '../../state/packs/removePacks';
import { getPackReference } from '../../storage/packFiles';
import { formatKilometres } from '../../text/format';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { IconButton } from '../kit/IconButton';
import { layout } from '../kit/layout';
import { Row } from '../kit/Row';
import { showErrorToast } from '../kit/showToast';
import { TrailCardHeader } from './TrailCardHeader';

export function DownloadedTrailCard({ pack }: { pack: TrailPack }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { name } = pack;
  const subtitle = t('myWalks.packSummary', {
    stops: t('common.stopCount', { count: pack.stopCount }),
    distance: formatKilometres(pack.lengthM),
  });
  return (
    <Card>
      <TrailCardHeader name={name} subtitle={subtitle} routeOutline={pack.routeOutline} />
      <Row gap="sm">
        <Button
          label={t('myWalks.open')}
          accessibilityLabel={t('myWalks.openNamed', { name })}
          variant="secondary"
          onPress={() => navigation.navigate('TrailDetail', { trailId: pack.id })}
          style={layout.fill}
        />
        <IconButton
          icon="trash-can-outline"
          color="berryText"
          accessibilityLabel={t('myWalks.removeDownload', { name })}
          onPress={() => dispatch(removePackIfUnused(getPackReference(pack))).catch(showErrorToast)}
        />
      </Row>
    </Card>
  );
}
