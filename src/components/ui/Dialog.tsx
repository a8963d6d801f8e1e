import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { translate } from '@/i18n';
import { describeError } from '@/lib/api/errors';

import { Button } from './Button';
import { Card } from './Card';
import { FormScrollView } from './FormScrollView';
import { InlineError } from './InlineError';
import { OverlayModal } from './OverlayModal';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isConfirmDisabled?: boolean;
  isPending?: boolean;
  error?: Error | null;
  children?: ReactNode;
}

/** Confirms a destructive action. It is visible while mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  isConfirmDisabled,
  isPending,
  error,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <OverlayModal label={title} onClose={onCancel}>
      <View onAccessibilityEscape={onCancel} style={styles.scrim}>
        <FormScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Card style={styles.dialog}>
            <Text role="heading" variant="subheading" color="onCard">
              {title}
            </Text>
            <Text color="onCardMuted">{message}</Text>
            {children}
            {error && <InlineError message={describeError(error)} />}
            <Button
              variant="destructive"
              label={confirmLabel}
              isDisabled={isConfirmDisabled}
              isLoading={isPending}
              onPress={onConfirm}
              style={styles.confirm}
            />
            <Button variant="secondary" label={translate('common.cancel')} onPress={onCancel} />
          </Card>
        </FormScrollView>
      </View>
    </OverlayModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    paddingVertical: 2 * SPACING.xxxl,
  },
  dialog: { gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADIUS.tabBar },
  confirm: { marginTop: SPACING.sm },
}));
