import type { Guide } from '@glimmerlane/core/model/guide';
import type { ReactElement } from 'react';
import { GuidePortrait } from '../../guide/GuidePortrait';
import { AppText } from '../../kit/AppText';
import { layout } from '../../kit/layout';
import { Row } from '../../kit/Row';

interface GuideTipProps {
  guide: Guide;
  isSpeaking: boolean;
  text: string;
}

export function GuideTip({ guide, isSpeaking, text }: GuideTipProps): ReactElement {
  return (
    <Row>
      <GuidePortrait guide={guide} size={64} mood={isSpeaking ? 'speaking' : 'idle'} />
      <AppText color="quietText" style={layout.fill}>
        {text}
      </AppText>
    </Row>
  );
}
