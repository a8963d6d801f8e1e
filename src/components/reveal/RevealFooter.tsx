import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { translate } from '@/i18n';

interface RevealFooterProps {
  /** Omit it where no portrait is on screen. */
  onReport?: () => void;
  onDelete: () => void;
}

function FooterLink({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable style={styles.link} onPress={onPress}>
      <Text variant="captionStrong" color="onBackgroundMuted">
        {label}
      </Text>
    </Touchable>
  );
}

export function RevealFooter({ onReport, onDelete }: RevealFooterProps): ReactElement {
  return (
    <View>
      <Text variant="footnote" color="onBackgroundMuted" isCentered style={styles.disclaimer}>
        {translate('common.disclaimer')}
      </Text>
      <View style={styles.links}>
        {onReport && <FooterLink label={translate('reveal.report.open')} onPress={onReport} />}
        <FooterLink label={translate('reveal.delete.open')} onPress={onDelete} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: SPACING.lg },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: SPACING.md },
});
