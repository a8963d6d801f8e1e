import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Adjustable } from '@/components/ui/Adjustable';
import { ScoreChart } from '@/components/ui/ScoreChart';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { translate } from '@/i18n';
import type { Week } from '@/lib/api/generated';
import { formatDate } from '@/lib/format';
import { playSelectionHaptic } from '@/lib/haptics';
import { getChartScore } from '@/lib/weeks/weekState';

const CHART_HEIGHT = 52;

interface DriftSliderProps {
  /** Oldest first; at least two, including `selectedWeek`. */
  weeks: Week[];
  selectedWeek: Week;
  onSelect: (weekId: string) => void;
}

export function DriftSlider({ weeks, selectedWeek, onSelect }: DriftSliderProps): ReactElement {
  const colors = useColors();
  const selectedIndex = weeks.findIndex((week) => week.id === selectedWeek.id);
  const dates = weeks.map((week) => formatDate(week.startDate, 'shortMonthDay'));
  const [first = '', last = ''] = [dates.at(0), dates.at(-1)];

  function selectIndex(index: number): void {
    const week = weeks[index];
    if (week && index !== selectedIndex) {
      playSelectionHaptic();
      onSelect(week.id);
    }
  }

  return (
    <View>
      <View style={styles.chart}>
        <ScoreChart
          scores={weeks.map(getChartScore)}
          markerIndex={selectedIndex}
          height={CHART_HEIGHT}
          label={translate('reveal.chartLabel', { count: weeks.length, first, last })}
        />
      </View>
      {/* On iOS, the native slider's container hides it from VoiceOver's swipes. */}
      <Adjustable
        label={translate('reveal.sliderLabel')}
        value={{
          min: 0,
          max: weeks.length - 1,
          now: selectedIndex,
          text: formatDate(selectedWeek.startDate, 'shortMonthDay'),
        }}
        onAdjust={(direction) => selectIndex(selectedIndex + direction)}
        style={styles.touchArea}
      >
        <View aria-hidden>
          <Slider
            tapToSeek
            step={1}
            maximumValue={weeks.length - 1}
            value={selectedIndex}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.panelBorder}
            thumbTintColor={colors.onBackground}
            style={styles.slider}
            onValueChange={selectIndex}
          />
        </View>
      </Adjustable>
      <View aria-hidden style={styles.labels}>
        <Text variant="footnoteStrong" color="onBackgroundMuted">
          {first}
        </Text>
        <Text variant="footnoteStrong" color="onBackgroundMuted" isCentered style={styles.hint}>
          {translate('reveal.sliderHint')}
        </Text>
        <Text variant="footnoteStrong" color="onBackgroundMuted">
          {last}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: 5 },
  // The touch area overlaps the chart and the labels, which take no touches.
  touchArea: { marginTop: -SPACING.lg, marginBottom: -SPACING.sm, zIndex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
  labels: { flexDirection: 'row', gap: SPACING.sm },
  hint: { flex: 1 },
});
