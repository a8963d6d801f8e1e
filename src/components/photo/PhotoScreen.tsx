import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { translate } from '@/i18n';
import { playSuccessHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toastStore';

import { PhotoFlow } from './PhotoFlow';

function handleUploaded(): void {
  playSuccessHaptic();
  showToast({ message: translate('photo.saved') });
  router.back();
}

export function PhotoScreen(): ReactElement {
  return (
    <Screen>
      <View style={styles.topSpace} />
      <PhotoFlow
        cancelLabel={translate('common.cancel')}
        onUploaded={handleUploaded}
        onCancel={() => router.back()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ topSpace: { height: SPACING.md } });
