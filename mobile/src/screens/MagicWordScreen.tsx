import { getCollectedLetters } from '@glimmerlane/core/rules/magicWord';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/kit/AppText';
import { Card } from '../components/kit/Card';
import { Screen } from '../components/kit/Screen';
import { formatFoundCount } from '../components/word/letterText';
import { TreatClaimCard } from '../components/word/TreatClaimCard';
import { WordTiles } from '../components/word/WordTiles';
import type { WalkProps } from '../navigation/withWalk';

export function MagicWordScreen({ walk, pack }: WalkProps): ReactElement {
  const { t } = useTranslation();
  const letters = getCollectedLetters(pack, walk.visitedStopIds);
  return (
    <Screen title={t('walk.word.title')}>
      <Card>
        <AppText variant="label" isCentered>
          {formatFoundCount(letters)}
        </AppText>
        <WordTiles letters={letters} />
      </Card>
      <TreatClaimCard walk={walk} pack={pack} />
    </Screen>
  );
}
