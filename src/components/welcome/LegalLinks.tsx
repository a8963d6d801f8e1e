import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import { translate } from '@/i18n';
import { openLegalPage } from '@/lib/legalPages';

const PAGES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const { apiUrl } = useServices();
  return (
    <View style={styles.row}>
      {PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          style={styles.link}
          onPress={() => openLegalPage(apiUrl, page)}
        >
          <Text variant="captionStrong" style={styles.label}>
            {translate(`common.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: SPACING.md },
  label: { textDecorationLine: 'underline' },
});
