import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CenteredHeading } from '@/components/ui/CenteredHeading';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useCooldown } from '@/hooks/useCooldown';
import { useCodeRequest, useCodeVerification } from '@/hooks/useSignIn';
import { translate } from '@/i18n';
import { isNetworkError } from '@/lib/api/errors';
import { CODE_DIGIT_COUNT, describeSignInError, requiresNewCode } from '@/lib/auth/signIn';

import { CodeField } from './CodeField';

const RESEND_DELAY_SECONDS = 30;

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactElement {
  const [code, setCode] = useState('');
  const verification = useCodeVerification(email);
  const resend = useCodeRequest();
  const { remainingSeconds, restartCooldown } = useCooldown(RESEND_DELAY_SECONDS);
  const error = resend.error ?? verification.error;
  const isNewCodeRequired = requiresNewCode(verification.error);

  function verifyCode(completeCode: string): void {
    resend.reset();
    verification.mutate(completeCode, {
      // After a network error, the code stays in the field for another attempt.
      onError: (failure) => setCode(isNetworkError(failure) ? completeCode : ''),
    });
  }

  function handleChange(newCode: string): void {
    if (verification.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    if (newCode.length === CODE_DIGIT_COUNT) {
      verifyCode(newCode);
    }
  }

  function resendCode(): void {
    resend.mutate(email, {
      onSuccess: () => {
        setCode('');
        verification.reset();
        restartCooldown();
      },
    });
  }

  const resendProps = {
    label: translate('signIn.code.resend'),
    isLoading: resend.isPending,
    onPress: resendCode,
  };

  return (
    <View style={styles.form}>
      <CenteredHeading
        title={translate('signIn.code.title')}
        message={translate('signIn.code.message', { email })}
      />
      <Card style={styles.card}>
        <CodeField
          code={code}
          isInvalid={verification.isError && code === ''}
          onChange={handleChange}
        />
        {error ? (
          <InlineError message={describeSignInError(error)} />
        ) : (
          <Text aria-live="polite" variant="caption" color="onCardMuted" isCentered>
            {translate(resend.isSuccess ? 'signIn.code.resent' : 'signIn.code.hint')}
          </Text>
        )}
        {isNewCodeRequired ? (
          <Button variant="primary" {...resendProps} />
        ) : (
          <Button
            variant="primary"
            label={translate(
              verification.isPending ? 'signIn.code.submitting' : 'signIn.code.submit',
            )}
            isDisabled={code.length < CODE_DIGIT_COUNT}
            isLoading={verification.isPending}
            onPress={() => verifyCode(code)}
          />
        )}
      </Card>
      <View>
        {!isNewCodeRequired && remainingSeconds > 0 && (
          <Text color="onBackgroundMuted" isCentered style={styles.countdown}>
            {translate('signIn.code.resendCountdown', { seconds: remainingSeconds })}
          </Text>
        )}
        {!isNewCodeRequired && remainingSeconds === 0 && (
          <Button variant="plain" isCompact {...resendProps} />
        )}
        <Button
          variant="plain"
          isCompact
          label={translate('signIn.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.xl, paddingTop: SPACING.sm },
  card: { gap: SPACING.md },
  countdown: { paddingVertical: SPACING.md },
});
