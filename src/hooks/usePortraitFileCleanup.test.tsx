import { useQueryClient } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { refreshUserAndWeeks } from '@/lib/api/queryKeys';
import { pressButton } from '@/testing/actions';
import { buildWeek } from '@/testing/factories';
import { renderInApp } from '@/testing/render';
import { buildPortrait, mockWeeks } from '@/testing/revealApi';

import { usePortraitFileCleanup } from './usePortraitFileCleanup';
import { useWeekPortraits } from './useWeekPortraits';
import { useWeeks } from './useWeeks';

function RefreshButton() {
  usePortraitFileCleanup();
  const queryClient = useQueryClient();
  const isLoaded = [useWeeks().data, useWeekPortraits('week-1').data].every(Boolean);
  return isLoaded && <Button label="Refresh" onPress={() => refreshUserAndWeeks(queryClient)} />;
}

async function renderLoadedWeek() {
  mockWeeks([buildWeek()]);
  const { services } = await renderInApp(<RefreshButton />);
  await screen.findByText('Refresh');
  return services.fileCache.deleteFile;
}

test('a portrait that a refetch no longer lists loses its file', async () => {
  const deleteFile = await renderLoadedWeek();
  mockWeeks([buildWeek()], { items: [buildPortrait('week-1', 1, 'prediction')] });

  await pressButton('Refresh');

  await waitFor(() => expect(deleteFile).toHaveBeenCalledWith('portrait-week-1-5-best-full.jpg'));
  expect(deleteFile).not.toHaveBeenCalledWith('portrait-week-1-1-prediction-full.jpg');
});

test('the week list alone reports a deletion on another device', async () => {
  const deleteFile = await renderLoadedWeek();
  mockWeeks([buildWeek({ predictionId: null })]);

  await pressButton('Refresh');

  await waitFor(() => expect(deleteFile).toHaveBeenCalledWith('portrait-week-1-5-best-full.jpg'));
});
