import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { createStyleHook, useColors } from '@/hooks/useColors';

import { InlineError } from './InlineError';
import { MAX_FONT_SCALE, Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

/** A labelled input on a card. */
export function TextField({ label, error, style, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="onCardMuted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={useColors().onCardMuted}
        style={[styles.input, error !== undefined && styles.invalid, style]}
        {...inputProps}
      />
      {error !== undefined && <InlineError message={error} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: SPACING.sm },
  input: {
    ...TEXT_STYLES.lead,
    // iOS misplaces a single-line input's text when it has a line height.
    lineHeight: undefined,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    color: colors.onCard,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.error },
}));
