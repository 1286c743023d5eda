import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/stack';
import { Button } from '../kit/Button';
import { Screen } from '../kit/Screen';

/** The frame of a form in the trail editor. Edits are already stored, so Done only goes back. */
export function EditorScreen(screenProps: ComponentProps<typeof Screen>): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen
      {...screenProps}
      footer={screenProps.footer ?? <Button label={t('common.done')} onPress={navigation.goBack} />}
    />
  );
}
