import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Background } from '@/components/ui/Background';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { CARD_GAP, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useTabBarInsets } from '@/hooks/useTabBarInsets';
import { useWeeks } from '@/hooks/useWeeks';
import { translate } from '@/i18n';
import { describeError } from '@/lib/api/errors';
import type { Week } from '@/lib/api/generated';

import { DriftCard } from './DriftCard';
import { WeekRow } from './WeekRow';

function LoadMoreFooter(): ReactElement {
  const { error, fetchNextPage, isFetchingNextPage, isFetchNextPageError, isPaused } = useWeeks();
  return (
    <View style={styles.footer}>
      {(isFetchNextPageError || isPaused) && (
        <InlineError message={describeError(error)} color="onBackgroundError" />
      )}
      <Button
        variant="panel"
        label={translate('history.loadMore')}
        isLoading={isFetchingNextPage}
        onPress={() => fetchNextPage()}
      />
    </View>
  );
}

export function WeekList({ weeks }: { weeks: Week[] }): ReactElement {
  const { fetchNextPage, hasNextPage, isFetching, isFetchNextPageError } = useWeeks();
  const { clearance } = useTabBarInsets();
  const eyebrow = hasNextPage
    ? translate('history.eyebrow')
    : translate('history.sundayCount', { count: weeks.length });

  function handleEndReached(): void {
    if (hasNextPage && !isFetching && !isFetchNextPageError) {
      void fetchNextPage();
    }
  }

  return (
    <Background>
      <FlatList
        data={weeks}
        renderItem={({ item, index }) => (
          <WeekRow week={item} isFirst={index === 0} isLast={index === weeks.length - 1} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenHeader eyebrow={eyebrow} title={translate('history.title')} />
            <DriftCard weeks={weeks} />
          </View>
        }
        ListFooterComponent={hasNextPage ? LoadMoreFooter : null}
        onEndReached={handleEndReached}
        showsVerticalScrollIndicator={false}
        style={{ marginTop: useSafeAreaInsets().top }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: clearance }}
      />
    </Background>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingVertical: SPACING.md },
  footer: { gap: SPACING.sm, paddingTop: CARD_GAP },
});
