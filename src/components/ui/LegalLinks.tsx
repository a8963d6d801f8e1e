import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { translate } from '@/i18n';
import { openLegalPage } from '@/lib/legalPages';

import { TextLink } from './TextLink';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** Links to the terms and the privacy policy, in a row after `children`. */
export function LegalLinks({ children }: PropsWithChildren): ReactElement {
  const { apiUrl } = useServices();
  return (
    <View style={styles.row}>
      {children}
      {LEGAL_PAGES.map((page) => (
        <TextLink
          key={page}
          role="link"
          label={translate(`common.${page}`)}
          onPress={() => openLegalPage(apiUrl, page)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
