import { waitFor } from '@testing-library/react-native';

import { mockApi } from '@/testing/mockApi';

import { createCrashReporter, installGlobalErrorHandler } from './crashReporter';

beforeEach(() => {
  mockApi.onPost('/crash-reports').reply(204);
});

test('sends no token', async () => {
  await createCrashReporter('')(new Error());

  expect(mockApi.history.post[0].headers).not.toHaveProperty('Authorization');
});

test('sends a repeated error once', async () => {
  const reportError = createCrashReporter('');
  const error = new Error();

  await Promise.all([reportError(error), reportError(error)]);

  expect(mockApi.history.post).toHaveLength(1);
});

test('sends at most three reports per launch', async () => {
  const errors = [new Error(), new TypeError(), new RangeError(), new SyntaxError()];

  await Promise.all(errors.map(createCrashReporter('')));

  expect(mockApi.history.post).toHaveLength(3);
});

test('a failed request raises no further error', async () => {
  mockApi.onPost('/crash-reports').networkError();

  await expect(createCrashReporter('')(new Error())).resolves.toBeUndefined();
});

test('a fatal error reaches the default handler after its report', async () => {
  const defaultHandler = jest.fn(() => mockApi.history.post.length);
  ErrorUtils.setGlobalHandler(defaultHandler);
  installGlobalErrorHandler(createCrashReporter(''));
  const error = new Error();

  ErrorUtils.getGlobalHandler()(error, true);

  await waitFor(() => expect(defaultHandler).toHaveBeenCalledWith(error, true));
  expect(defaultHandler).toHaveReturnedWith(1);
});
