import type { Week } from '@/lib/api/generated';

const MAX_WINDOW_WEEK_COUNT = 12;

export function hasPrediction(week: Week): boolean {
  return week.predictionId !== null;
}

/**
 * Returns the weeks that the slider covers, oldest first; `weeks` is newest first.
 * Windows do not overlap, so scrubbing never changes the window.
 */
export function selectDriftWindow(weeks: Week[], selectedWeek: Week): Week[] {
  const revealedWeeks = weeks.filter(hasPrediction);
  const index = revealedWeeks.findIndex((week) => week.id === selectedWeek.id);
  if (index === -1) {
    return [selectedWeek];
  }
  const startIndex = index - (index % MAX_WINDOW_WEEK_COUNT);
  return revealedWeeks.slice(startIndex, startIndex + MAX_WINDOW_WEEK_COUNT).reverse();
}
