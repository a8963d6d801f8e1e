import { screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { pressButton } from '@/testing/actions';
import { buildWeek } from '@/testing/factories';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';
import { mockWeeks } from '@/testing/revealApi';

import { useDeleteAllPortraits } from './useDeleteAllPortraits';
import { useWeekPortraits } from './useWeekPortraits';

function DeleteButton() {
  const { mutate, status } = useDeleteAllPortraits();
  const { data: response } = useWeekPortraits('week-1');
  return (
    <>
      <Text>{`${response?.items.length} portraits`}</Text>
      <Button label={status} onPress={() => mutate()} />
    </>
  );
}

async function deleteAllPortraits(responseStatus: number) {
  mockWeeks([buildWeek()]);
  const { services } = await renderInApp(<DeleteButton />);
  await screen.findByText('9 portraits');
  mockApi.onDelete('/portraits').reply(responseStatus);
  mockApi.onGet('/weeks/week-1/portraits').reply(400);
  await pressButton('idle');
  await screen.findByText(/success|error/);
  return services.fileCache;
}

test('success clears the file cache', async () => {
  const fileCache = await deleteAllPortraits(204);

  expect(fileCache.deleteAllFiles).toHaveBeenCalled();
});

test('success empties the cached responses, even if their refetch fails', async () => {
  await deleteAllPortraits(204);

  expect(await screen.findByText('0 portraits')).toBeOnTheScreen();
});

test('a failure keeps the file cache', async () => {
  const fileCache = await deleteAllPortraits(500);

  expect(fileCache.deleteAllFiles).not.toHaveBeenCalled();
});
