import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeleteAccountDialog } from '../components/account/DeleteAccountDialog';
import { SignInPrompt } from '../components/account/SignInPrompt';
import { AppText } from '../components/kit/AppText';
import { Banner } from '../components/kit/Banner';
import { Button } from '../components/kit/Button';
import { Card } from '../components/kit/Card';
import { Icon } from '../components/kit/Icon';
import { layout } from '../components/kit/layout';
import { LoadingState } from '../components/kit/LoadingState';
import { Row } from '../components/kit/Row';
import { Screen } from '../components/kit/Screen';
import { Section } from '../components/kit/Section';
import type { ScreenProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { useGetAccountQuery } from '../state/queries/accountQueries';
import { selectHasSessionExpired, selectUserId } from '../state/session/sessionSlice';
import { endSession } from '../state/session/sessionThunks';
import { describeError } from '../text/describeError';

function AccountSummary(): ReactElement {
  const { data: account, error } = useGetAccountQuery();
  if (!account) {
    return error ? (
      <Banner icon="cloud-off-outline" message={describeError(error)} />
    ) : (
      <Card>
        <LoadingState />
      </Card>
    );
  }
  return (
    <Card>
      <Row>
        <Icon name="account-circle" size={48} color="gold" />
        <View style={layout.fill}>
          <AppText variant="heading">{account.displayName}</AppText>
          <AppText color="quietText">{account.email}</AppText>
        </View>
      </Row>
    </Card>
  );
}

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  const [isDeleting, setIsDeleting] = useState(false);

  function signOut(): void {
    navigation.goBack();
    void dispatch(endSession('signedOut'));
  }

  const signOutButton = (
    <Button variant="secondary" icon="logout" label={t('account.signOut')} onPress={signOut} />
  );

  if (!isSignedIn) {
    return (
      <Screen title={t('account.title')} footer={hasSessionExpired && signOutButton}>
        <SignInPrompt
          title={t(hasSessionExpired ? 'account.expiredTitle' : 'account.signedOut')}
          message={t(hasSessionExpired ? 'account.expired' : 'account.signInIntro')}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('account.title')} footer={signOutButton}>
      <AccountSummary />
      <Section title={t('account.privacyTitle')}>
        <Banner icon="map-marker-outline" message={t('account.privacyLocation')} />
        <Banner icon="camera-outline" message={t('account.privacyPhotos')} />
      </Section>
      <Button
        variant="secondary"
        icon="trash-can-outline"
        label={t('account.deleteAccount')}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <DeleteAccountDialog onDeleted={navigation.goBack} onDismiss={() => setIsDeleting(false)} />
      )}
    </Screen>
  );
}
