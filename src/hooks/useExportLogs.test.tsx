import { screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { pressButton } from '@/testing/actions';
import { serveLogs } from '@/testing/fakeLogServer';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { useExportLogs } from './useExportLogs';
import { useLogActions } from './useLogActions';

function ExportProbe() {
  const { addLog } = useLogActions();
  const { exportLogs } = useExportLogs();
  return (
    <>
      <Button
        label="Add"
        onPress={() => addLog({ date: '2027-01-13', type: 'water', value: 250 })}
      />
      <Button label="Export" onPress={exportLogs} />
    </>
  );
}

test('sends pending entries before it shares the CSV', async () => {
  mockApi.onPost('/logs').replyOnce(503);
  const server = serveLogs();
  mockApi.onGet('/logs/export').reply(() => [200, `rows: ${server.rows.length}`]);
  const { services } = await renderInApp(<ExportProbe />);
  await pressButton('Add');

  await pressButton('Export');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  expect(services.fileCache.writeFile).toHaveBeenCalledWith('morrow-logs.csv', 'rows: 1');
});

test('says how many entries it leaves out', async () => {
  mockApi.onPost('/logs').reply(503);
  mockApi.onGet('/logs/export').reply(200, 'date');
  await renderInApp(<ExportProbe />);
  await pressButton('Add');

  await pressButton('Export');

  expect(await screen.findByText(/^1 log hasn’t synced yet/)).toBeOnTheScreen();
});

test('explains a network failure', async () => {
  mockApi.onGet('/logs/export').networkError();
  await renderInApp(<ExportProbe />);

  await pressButton('Export');

  expect(await screen.findByText(/can’t reach Morrow/)).toBeOnTheScreen();
});
