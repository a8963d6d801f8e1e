import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { SPACING } from '@/constants/layout';
import { translate } from '@/i18n';

interface RevealFooterProps {
  /** Omit it where no portrait is on screen. */
  onReport?: () => void;
  onDelete: () => void;
}

export function RevealFooter({ onReport, onDelete }: RevealFooterProps): ReactElement {
  return (
    <View>
      <Text variant="footnote" color="onBackgroundMuted" isCentered style={styles.disclaimer}>
        {translate('common.disclaimer')}
      </Text>
      <View style={styles.links}>
        {onReport && (
          <TextLink
            color="onBackgroundMuted"
            label={translate('reveal.report.open')}
            onPress={onReport}
          />
        )}
        <TextLink
          color="onBackgroundMuted"
          label={translate('reveal.delete.open')}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: SPACING.lg },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
