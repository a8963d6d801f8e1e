import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Text } from './Text';

interface CenteredHeadingProps {
  title: string;
  message: string;
}

/** The title and instruction of one step of a flow. */
export function CenteredHeading({ title, message }: CenteredHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="onBackgroundMuted" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs } });
