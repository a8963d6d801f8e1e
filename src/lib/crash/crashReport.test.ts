import { buildCrashReport } from './crashReport';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

const FRAME = 'at HomeScreen (address at index.android.bundle:1:204)';

function buildError(message: string, frames = [FRAME]) {
  const stack = [`TypeError: ${message}`, ...frames.map((frame) => `    ${frame}`)].join('\n');
  return Object.assign(new TypeError(message), { stack });
}

test('holds only the type, the frames and the app version', () => {
  expect(buildCrashReport(buildError('No user named user@example.com'))).toEqual({
    errorType: 'TypeError',
    stack: FRAME,
    appVersion: '1.2.3',
  });
});

test('drops lines of the message that look like frames', () => {
  expect(buildCrashReport(buildError('Bad note:\n  at home (slept badly)')).stack).toBe(FRAME);
});

test('drops the directory of the installation', () => {
  const error = buildError('', ['at run (address at /Bundle/5F1A/Morrow.app/main.jsbundle:1:9)']);

  expect(buildCrashReport(error).stack).toBe('at run (address at main.jsbundle:1:9)');
});

test('truncates a deep stack to the limit of the server', () => {
  expect(buildCrashReport(buildError('', Array(500).fill(FRAME))).stack).toHaveLength(8000);
});

test('names only the type of a thrown value that is not an Error', () => {
  expect(buildCrashReport('user@example.com')).toMatchObject({ errorType: 'string', stack: '' });
});
