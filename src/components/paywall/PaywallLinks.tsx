import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import { translate } from '@/i18n';
import { openLegalPage } from '@/lib/legalPages';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

interface PaywallLinksProps {
  isRestoring: boolean;
  isRestoreDisabled: boolean;
  onRestore: () => void;
}

export function PaywallLinks({
  isRestoring,
  isRestoreDisabled,
  onRestore,
}: PaywallLinksProps): ReactElement {
  const { apiUrl } = useServices();
  return (
    <View style={styles.row}>
      <Touchable disabled={isRestoreDisabled} onPress={onRestore} style={styles.link}>
        <Text variant="captionStrong">
          {translate(isRestoring ? 'paywall.restoring' : 'paywall.restore')}
        </Text>
      </Touchable>
      {LEGAL_PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          onPress={() => openLegalPage(apiUrl, page)}
          style={styles.link}
        >
          <Text variant="captionStrong">{translate(`common.${page}`)}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -SPACING.sm },
  link: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.md },
});
