import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  /** A `link` leaves the app, and is underlined. */
  role?: 'button' | 'link';
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A minor action at the bottom of a screen. */
export function TextLink({
  label,
  role = 'button',
  color,
  isDisabled,
  onPress,
}: TextLinkProps): ReactElement {
  return (
    <Touchable role={role} disabled={isDisabled} style={styles.target} onPress={onPress}>
      <Text
        variant="captionStrong"
        color={color}
        isCentered
        style={role === 'link' && styles.underlined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingHorizontal: SPACING.md },
  underlined: { textDecorationLine: 'underline' },
});
