import { fireEvent, render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { CrashBoundary } from './CrashBoundary';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const error = new TypeError('render failed');
const reportError = jest.fn();

function FailingScreen(): never {
  throw error;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  render(
    <CrashBoundary reportError={reportError}>
      <FailingScreen />
    </CrashBoundary>,
  );
});

test('reports a render error', () => {
  expect(reportError).toHaveBeenCalledWith(error);
});

test('hides the splash screen', () => {
  expect(hideSplashScreen).toHaveBeenCalled();
});

test('Restart reloads the app', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
