import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/testing/actions';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { DeleteAccountRow } from './DeleteAccountRow';

async function typeConfirmation(text) {
  const { sessionStore } = await renderInApp(<DeleteAccountRow />);
  await pressButton('Delete account');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
  return sessionStore;
}

function getConfirmButton() {
  return screen.getByRole('button', { name: 'Delete my account' });
}

test.each(['', 'DELET', 'delete it'])('"%s" does not confirm', async (text) => {
  await typeConfirmation(text);

  expect(getConfirmButton()).toBeDisabled();
});

test.each(['DELETE', 'delete', ' Delete\u00A0'])('"%s" deletes the account', async (text) => {
  mockApi.onDelete('/me').reply(204);
  const sessionStore = await typeConfirmation(text);

  await userEvent.press(getConfirmButton());

  await waitFor(() => expect(sessionStore.getState().endReason).toBe('accountDeleted'));
});

test('says that store billing continues', async () => {
  await typeConfirmation('');

  expect(screen.getByText(/Billing continues until you cancel/)).toBeOnTheScreen();
});

test('a failed deletion shows the error and keeps the session', async () => {
  mockApi.onDelete('/me').networkError();
  const sessionStore = await typeConfirmation('DELETE');

  await userEvent.press(getConfirmButton());

  expect(await screen.findByText(/can’t reach Morrow/)).toBeOnTheScreen();
  expect(sessionStore.getState().session).not.toBeNull();
});
