import { getRouteStatus } from '@glimmerlane/core/editing/editorProblems';
import { splitLetters } from '@glimmerlane/core/rules/magicWord';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/stack';
import { Card } from '../../kit/Card';
import { Section } from '../../kit/Section';
import { useDraft } from '../draftContext';
import { describeRoute } from '../formatTrail';
import { MenuRow } from '../MenuRow';

export function BuildMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { trailId, content, serverDraft } = useDraft();
  const routeStatus = getRouteStatus(content, serverDraft);
  const hasStops = content.stops.length > 0;
  return (
    <Section title={t('organise.overview.build')}>
      <Card>
        <MenuRow
          icon="text-box-outline"
          title={t('organise.details.title')}
          subtitle={t('organise.overview.detailsHint')}
          onPress={() => navigation.navigate('EditDetails', { trailId })}
        />
        <MenuRow
          icon="map-marker-path"
          title={t('organise.map.title')}
          subtitle={
            hasStops ? describeRoute(content, serverDraft) : t('organise.overview.stopsHint')
          }
          isHighlighted={routeStatus !== 'current'}
          onPress={() => navigation.navigate('EditMap', { trailId })}
        />
        <MenuRow
          icon="auto-fix"
          title={t('organise.word.title')}
          subtitle={splitLetters(content.magicWord).join('') || t('organise.overview.wordHint')}
          onPress={() => navigation.navigate('EditWord', { trailId })}
        />
        <MenuRow
          icon="account-voice"
          title={t('organise.lines.title')}
          subtitle={t(
            `organise.overview.${routeStatus === 'missing' ? 'linesPending' : 'linesHint'}`,
          )}
          onPress={() => navigation.navigate('GuideLines', { trailId })}
        />
      </Card>
    </Section>
  );
}
