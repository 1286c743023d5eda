import { getStopName } from '@glimmerlane/core/editing/draftContent';
import type { EditorProblem } from '@glimmerlane/core/editing/editorProblems';
import { LIMITS } from '@glimmerlane/core/model/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/stack';
import { Banner } from '../../kit/Banner';
import type { ButtonProps } from '../../kit/Button';
import { Section } from '../../kit/Section';
import { DistantStopBanner } from '../DistantStopBanner';
import { useDraft } from '../draftContext';
import { useDraftStop } from '../stops/useDraftStop';
import { useRouteGeneration } from '../useRouteGeneration';
import type { RouteGeneration } from '../useRouteGeneration';

interface ProblemBannerProps {
  problem: EditorProblem;
  routeGeneration: RouteGeneration;
}

function ProblemBanner({ problem, routeGeneration }: ProblemBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { trailId } = useDraft();
  const draftStop = useDraftStop('stopId' in problem ? problem.stopId : null);

  if (problem.code === 'stopOutOfReach') {
    return <DistantStopBanner stopId={problem.stopId} routeGeneration={routeGeneration} />;
  }

  function getFixAction(): Pick<ButtonProps, 'onPress' | 'isLoading'> {
    switch (problem.code) {
      case 'detailsInvalid':
        return { onPress: () => navigation.navigate('EditDetails', { trailId }) };
      case 'wordInvalid':
      case 'lettersIncomplete':
        return { onPress: () => navigation.navigate('EditWord', { trailId }) };
      case 'stopInvalid':
        return {
          onPress: () => navigation.navigate('EditStop', { trailId, stopId: problem.stopId }),
        };
      case 'guideLineInvalid':
        return {
          onPress: () => navigation.navigate('EditGuideLine', { trailId, lineId: problem.lineId }),
        };
      case 'tooFewStops':
        return { onPress: () => navigation.navigate('EditMap', { trailId }) };
      default:
        return { onPress: routeGeneration.generateRoute, isLoading: routeGeneration.isGenerating };
    }
  }

  return (
    <Banner
      tone="warning"
      message={t(`organise.problems.${problem.code}.message`, {
        name: draftStop && getStopName(draftStop.stop, draftStop.index),
        minimum: LIMITS.minStopCount,
      })}
      action={{ label: t(`organise.problems.${problem.code}.fix`), ...getFixAction() }}
    />
  );
}

interface ProblemListProps {
  problems: EditorProblem[];
}

export function ProblemList({ problems }: ProblemListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { trailId } = useDraft();
  const routeGeneration = useRouteGeneration(stopId =>
    navigation.navigate('EditMap', { trailId, stopId }),
  );
  return (
    <Section title={t('organise.publish.problemsTitle', { count: problems.length })}>
      {problems.map(problem => (
        <ProblemBanner
          key={JSON.stringify(problem)}
          problem={problem}
          routeGeneration={routeGeneration}
        />
      ))}
      {routeGeneration.failureDialog}
    </Section>
  );
}
