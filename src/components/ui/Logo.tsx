import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { translate } from '@/i18n';

import { getArchStyle } from './arch';
import { Text } from './Text';

export function Logo(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.logo}>
      <View style={[getArchStyle({ width: 16 }), styles.arch]} />
      <Text variant="subheading" color="accent" allowFontScaling={false}>
        {translate('common.appName')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  logo: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: SPACING.sm },
  arch: { borderWidth: 2, borderColor: colors.accent },
}));
