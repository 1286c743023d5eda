import { parseTrailCode } from '@glimmerlane/core/rules/trailCode';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../kit/Button';
import { TextField } from '../kit/TextField';

interface TrailCodeFormProps {
  isSearching: boolean;
  onSubmit(trailId: string): void;
}

export function TrailCodeForm({ isSearching, onSubmit }: TrailCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);

  function submitCode(): void {
    const trailId = parseTrailCode(text);
    setIsMalformed(trailId === null);
    if (trailId === null) return;
    Keyboard.dismiss();
    onSubmit(trailId);
  }

  return (
    <>
      <TextField
        label={t('scan.codeLabel')}
        placeholder={t('scan.codePlaceholder')}
        value={text}
        errorMessage={isMalformed ? t('scan.malformedCode') : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={nextText => {
          setText(nextText);
          setIsMalformed(false);
        }}
        onSubmitEditing={submitCode}
      />
      <Button label={t('scan.open')} isLoading={isSearching} onPress={submitCode} />
    </>
  );
}
