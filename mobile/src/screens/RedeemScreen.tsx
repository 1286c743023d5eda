import { redemptionInputSchema } from '@glimmerlane/core/model/claim';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toApiFailure } from '../api/ApiError';
import { AppText } from '../components/kit/AppText';
import { Button } from '../components/kit/Button';
import { FormTextField } from '../components/kit/FormTextField';
import { Screen } from '../components/kit/Screen';
import { GuideMessage } from '../components/organise/GuideMessage';
import type { ScreenProps } from '../navigation/routes';
import { useRedeemClaimMutation } from '../state/queries/organiserQueries';
import { describeError } from '../text/describeError';
import { spacing, typography } from '../theme/theme';

export function RedeemScreen({ route }: ScreenProps<'Redeem'>): ReactElement {
  const { trailId } = route.params;
  const { t } = useTranslation();
  const [redeemClaim, redemption] = useRedeemClaimMutation();
  /** The code of the last request, if no reply came. The server may have redeemed it. */
  const [unansweredCode, setUnansweredCode] = useState<string | null>(null);
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(redemptionInputSchema),
    defaultValues: { code: '' },
  });

  const submitCode = handleSubmit(async ({ code }) => {
    const { error } = await redeemClaim({ trailId, code });
    const failureCode = error && toApiFailure(error).code;
    const mayBeOwnAttempt = failureCode === 'already_redeemed' && unansweredCode === code;
    setUnansweredCode(failureCode === 'unreachable' ? code : null);
    if (mayBeOwnAttempt) setError('code', { message: t('organise.redeem.usedByLastTry') });
    else if (error) setError('code', { message: describeError(error) });
    else reset();
  });

  if (redemption.data) {
    return (
      <Screen
        title={t('organise.redeem.title')}
        footer={<Button label={t('organise.redeem.next')} onPress={redemption.reset} />}
      >
        <GuideMessage
          mood="cheering"
          title={t('organise.redeem.successTitle')}
          message={t('organise.redeem.successMessage', { code: redemption.data.code })}
        />
      </Screen>
    );
  }

  const footer = (
    <Button
      icon="gift-outline"
      label={t('organise.redeem.submit')}
      isLoading={redemption.isLoading}
      onPress={submitCode}
    />
  );
  return (
    <Screen title={t('organise.redeem.title')} footer={footer}>
      <AppText color="quietText">{t('organise.redeem.intro')}</AppText>
      <FormTextField
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        control={control}
        name="code"
        label={t('organise.redeem.code')}
        style={styles.code}
        onSubmitEditing={submitCode}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: typography.title.fontSize, letterSpacing: spacing.sm, textAlign: 'center' },
});
