import { GUIDES } from '@glimmerlane/core/model/guide';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { GuidePortrait } from '../guide/GuidePortrait';
import { AppText } from '../kit/AppText';
import { Garland } from '../kit/Garland';
import { layout } from '../kit/layout';
import { Row } from '../kit/Row';
import { useIsCompactScreen } from '../kit/useIsCompactScreen';

interface GuideMessageProps {
  mood: 'idle' | 'speaking' | 'cheering';
  title: string;
  message: string;
  children?: ReactNode;
}

/** A full-screen status, announced by both guides. */
export function GuideMessage({ mood, title, message, children }: GuideMessageProps): ReactElement {
  const isCompact = useIsCompactScreen();
  return (
    <View style={styles.container}>
      <View aria-hidden style={layout.centered}>
        {!isCompact && <Garland width={240} />}
        <Row>
          {GUIDES.map(guide => (
            <GuidePortrait key={guide} guide={guide} size={104} mood={mood} />
          ))}
        </Row>
      </View>
      <AppText
        role="heading"
        aria-live="polite"
        variant={isCompact ? 'heading' : 'title'}
        isCentered
      >
        {title}
      </AppText>
      <AppText color="quietText" isCentered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.sm },
});
