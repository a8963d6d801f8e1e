import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/actions';
import { buildUser } from '@/testing/factories';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { TargetsSection } from './TargetsSection';

async function typeSleepTarget(text) {
  await renderInApp(<TargetsSection />);
  await pressButton('Sleep, 8 h');
  fireEvent.changeText(screen.getByLabelText('Sleep in hours'), text);
}

test('saves a target typed with a decimal comma, and keeps the other targets', async () => {
  mockApi.onPut('/targets').reply(({ data }) => [200, buildUser({ targets: JSON.parse(data) })]);
  await typeSleepTarget('7,5');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Sleep, 7.5 h' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Water, 2,000 ml' })).toBeOnTheScreen();
});

test.each(['0', '20', ''])('rejects the target "%s" inline', async (text) => {
  await typeSleepTarget(text);

  expect(screen.getByText('Enter between 0.5 and 16 hours.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a failed save shows the error and keeps the typed value', async () => {
  mockApi.onPut('/targets').networkError();
  await typeSleepTarget('7');

  await pressButton('Save');

  expect(await screen.findByText(/can’t reach Morrow/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('7')).toBeOnTheScreen();
});
