import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { BUTTON_HEIGHT, RADIUS } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { translate } from '@/i18n';
import { CODE_DIGIT_COUNT, parseCodeInput } from '@/lib/auth/signIn';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input covers the cells, so that autofill, paste and screen readers see one field. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_DIGIT_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalid,
              index === code.length && styles.active,
            ]}
          >
            <Text variant="heading" color="onCard">
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      {/* It has no maxLength, which would truncate a code that is pasted with spaces. */}
      <TextInput
        aria-label={translate('signIn.code.label')}
        value={code}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        selectionColor="transparent"
        style={styles.input}
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  cells: { flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  invalid: { borderColor: colors.error },
  active: { borderColor: colors.button },
  // iOS sends no touches to a view whose opacity is 0.01 or less. The small font keeps the text
  // at the leading edge, so that a tap puts the caret after it.
  input: { ...StyleSheet.absoluteFillObject, opacity: 0.02, color: colors.card, fontSize: 1 },
}));
