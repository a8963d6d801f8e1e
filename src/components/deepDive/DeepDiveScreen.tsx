import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardSkeletons } from '@/components/ui/CardSkeletons';
import { IconButton } from '@/components/ui/IconButton';
import { LoadError } from '@/components/ui/LoadError';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useDeepDive } from '@/hooks/useDeepDive';
import { useIsPro } from '@/hooks/useIsPro';
import { translate } from '@/i18n';
import type { DeepDive } from '@/lib/api/generated';
import { formatWeekRange } from '@/lib/format';
import { buildInsight } from '@/lib/weeks/insight';

import { HabitCard } from './HabitCard';

function Breakdown({ deepDive }: { deepDive: DeepDive }): ReactElement {
  const { label, headline, detail } = buildInsight(deepDive);
  return (
    <>
      <Card accessible fill="accent" style={styles.insight}>
        <Text variant="overline" color="onAccent">
          {label}
        </Text>
        <Text variant="heading" color="onAccent">
          {headline}
        </Text>
        <Text variant="caption" color="onAccent">
          {detail}
        </Text>
      </Card>
      {deepDive.habits.map((breakdown) => (
        <HabitCard key={breakdown.type} breakdown={breakdown} startDate={deepDive.startDate} />
      ))}
    </>
  );
}

function LockedMessage(): ReactElement {
  return (
    <StatusMessage
      icon={Lock}
      title={translate('deepDive.lockedTitle')}
      message={translate('deepDive.lockedMessage')}
    >
      <Button
        label={translate('deepDive.lockedAction')}
        icon={Sparkles}
        onPress={() => router.push('/paywall')}
      />
    </StatusMessage>
  );
}

export function DeepDiveScreen({ weekId }: { weekId: string }): ReactElement {
  const isPro = useIsPro();
  const { data: deepDive, error, isPaused, refetch } = useDeepDive(weekId);

  function renderContent(): ReactElement {
    if (!isPro) {
      return <LockedMessage />;
    }
    if (deepDive) {
      return <Breakdown deepDive={deepDive} />;
    }
    if (error || isPaused) {
      return <LoadError error={error} onRetry={refetch} />;
    }
    return <CardSkeletons heights={[110, 180, 180, 180]} />;
  }

  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon={ChevronLeft} label={translate('common.back')} onPress={router.back} />
        <Text role="heading" variant="leadStrong" isCentered style={styles.title}>
          {deepDive
            ? translate('deepDive.titleWithRange', { range: formatWeekRange(deepDive.startDate) })
            : translate('deepDive.title')}
        </Text>
      </View>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE },
  insight: { gap: SPACING.xs },
});
