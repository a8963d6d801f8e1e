import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CenteredHeading } from '@/components/ui/CenteredHeading';
import { LegalLinks } from '@/components/ui/LegalLinks';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { useCodeRequest } from '@/hooks/useSignIn';
import { translate } from '@/i18n';
import { describeSignInError, isEmailAddress } from '@/lib/auth/signIn';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const [text, setText] = useState(initialEmail);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { mutate: requestCode, isPending } = useCodeRequest();

  function handleChange(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function submitEmail(): void {
    const email = text.trim();
    if (!isEmailAddress(email)) {
      setErrorMessage(translate('signIn.errors.invalidEmail'));
      return;
    }
    setErrorMessage(undefined);
    requestCode(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) => setErrorMessage(describeSignInError(error)),
    });
  }

  return (
    <View style={styles.form}>
      <CenteredHeading
        title={translate('signIn.email.title')}
        message={translate('signIn.email.message')}
      />
      <Card style={styles.card}>
        <TextField
          label={translate('signIn.email.label')}
          placeholder={translate('signIn.email.placeholder')}
          value={text}
          error={errorMessage}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          submitBehavior="submit"
          onChangeText={handleChange}
          onSubmitEditing={isPending ? undefined : submitEmail}
        />
        <Button
          variant="primary"
          label={translate(isPending ? 'signIn.email.submitting' : 'signIn.email.submit')}
          isLoading={isPending}
          onPress={submitEmail}
        />
      </Card>
      <View>
        <Text variant="caption" color="onBackgroundMuted" isCentered>
          {translate('signIn.email.legal')}
        </Text>
        <LegalLinks />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.xl, paddingTop: SPACING.sm },
  card: { gap: SPACING.md },
});
