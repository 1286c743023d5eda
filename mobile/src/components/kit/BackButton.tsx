import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      variant="plain"
      color="text"
      accessibilityLabel={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}
