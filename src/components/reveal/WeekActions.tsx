import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useIsPro } from '@/hooks/useIsPro';
import { translate } from '@/i18n';
import type { Week, WeekPortraits } from '@/lib/api/generated';

import { DeepDiveButton } from './DeepDiveButton';
import { ReviseButton } from './ReviseButton';

interface WeekActionsProps {
  week: Week;
  response: WeekPortraits | undefined;
}

export function WeekActions({ week, response }: WeekActionsProps): ReactElement {
  if (!useIsPro()) {
    return (
      <>
        {week.isFreeReveal && (
          <Text variant="caption" color="onBackgroundMuted" isCentered>
            {translate('reveal.freeReveal')}
          </Text>
        )}
        <Button
          isCompact
          label={translate(week.isFreeReveal ? 'reveal.unlockHorizons' : 'reveal.unlockEnds')}
          icon={Sparkles}
          onPress={() => router.push('/paywall')}
        />
      </>
    );
  }
  return (
    <View style={styles.row}>
      <DeepDiveButton weekId={week.id} style={styles.button} />
      {response && response.revisionStatus !== 'unavailable' && (
        <ReviseButton key={week.id} week={week} response={response} style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
