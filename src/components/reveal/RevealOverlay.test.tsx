import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { pressButton } from '@/testing/actions';
import { buildProUser, buildUser, buildWeek } from '@/testing/factories';
import { mockApi } from '@/testing/mockApi';
import { layOutModal, renderReveal } from '@/testing/renderReveal';
import { mockWeeks } from '@/testing/revealApi';

const olderWeek = buildWeek({ id: 'week-0', startDate: '2026-12-28', predictionId: 'portrait-0' });

beforeEach(() => mockWeeks([buildWeek(), olderWeek]));

describe('full screen', () => {
  test('a screen reader moves the divider', async () => {
    await renderReveal();
    await pressButton('Prediction portrait');
    layOutModal();
    const divider = await screen.findByLabelText(/^Divider/);

    fireEvent(divider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(divider).toHaveAccessibilityValue({ text: '60% today’s photo' });
  });

  test('without a photo, a hint replaces the divider', async () => {
    await renderReveal({ user: buildUser({ photo: null }) });
    await pressButton('Prediction portrait');
    layOutModal();

    expect(await screen.findByText(/Add a photo in Settings to compare/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Divider/)).toBeNull();
  });
});

describe('report', () => {
  async function reportWorstPortrait() {
    await renderReveal({ user: buildProUser() });
    await pressButton('Report a portrait');
    fireEvent.press(screen.getByRole('radio', { name: 'Worst' }));
    fireEvent.press(screen.getByRole('radio', { name: 'It doesn’t look like me' }));
    await pressButton('Send report');
  }

  test('it sends the selected portrait and reason', async () => {
    mockApi.onPost('/portraits/week-1-1-worst/reports', { reason: 'not_me' }).reply(204);

    await reportWorstPortrait();

    expect(await screen.findByText(/Your report was sent/)).toBeOnTheScreen();
  });

  test('a failure is shown in the sheet', async () => {
    mockApi.onPost().networkError();

    await reportWorstPortrait();

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Morrow/);
  });
});

describe('deletion', () => {
  async function deleteLatestWeek() {
    const { services } = await renderReveal({ user: buildProUser() });
    await screen.findByRole('button', { name: 'Prediction portrait' });
    await pressButton('Delete portraits');
    mockApi.onGet('/weeks').reply(400);
    mockApi.onGet('/weeks/week-1/portraits').reply(400);
    await pressButton('Delete');
    return jest.mocked(services.fileCache.deleteFile);
  }

  test('it takes effect even if the refetch fails', async () => {
    mockApi.onDelete('/weeks/week-1/portraits').reply(204);

    await deleteLatestWeek();

    expect(await screen.findByText('Portraits deleted')).toBeOnTheScreen();
  });

  test('it deletes the files of that week and the share card, and no others', async () => {
    mockApi.onDelete('/weeks/week-1/portraits').reply(204);

    const deleteFile = await deleteLatestWeek();
    await screen.findByText('Portraits deleted');

    const fileNames = deleteFile.mock.calls.flat();
    expect(fileNames).toEqual(
      expect.arrayContaining([
        'portrait-week-1-10-best-full.jpg',
        'portrait-portrait-1-thumbnail.jpg',
        'morrow-reveal.jpg',
      ]),
    );
    expect(fileNames.join()).not.toMatch(/week-0|portrait-0/);
  });

  test('a failure keeps the files', async () => {
    mockApi.onDelete().networkError();

    const deleteFile = await deleteLatestWeek();
    await screen.findByRole('alert');

    expect(deleteFile).not.toHaveBeenCalled();
  });
});

describe('share', () => {
  async function openShareCard(user = buildProUser()) {
    const { services, sessionStore } = await renderReveal({ user });
    await pressButton('Share');
    layOutModal();
    const card = await screen.findByRole('img', { name: 'Preview of your share card' });
    await waitFor(() => expect(card.findAllByType(Image)).not.toHaveLength(0));
    return { services, sessionStore, card, images: within(card).UNSAFE_getAllByType(Image) };
  }

  test('the card omits locked portraits', async () => {
    const { images } = await openShareCard(buildUser());

    expect(images.map(({ props }) => props.source)).toEqual([
      'file:///portrait-week-1-1-prediction-full.jpg',
    ]);
  });

  test('the card has the AI caption', async () => {
    const { card } = await openShareCard();

    expect(card).toHaveTextContent(/AI-generated/);
  });

  test('sharing is disabled until every image is displayed', async () => {
    const { images } = await openShareCard();

    images.slice(1).forEach((image) => fireEvent(image, 'display'));

    expect(screen.getByRole('button', { name: 'Waiting for portraits' })).toBeDisabled();
  });

  test('the shared file has the AI mark', async () => {
    const { services, images } = await openShareCard();
    images.forEach((image) => fireEvent(image, 'display'));

    await pressButton('Share image');

    await waitFor(() =>
      expect(services.sharing.shareFile).toHaveBeenCalledWith(
        'file:///morrow-reveal.jpg',
        'image/jpeg',
      ),
    );
    const [, content = ''] = jest.mocked(services.fileCache.writeFile).mock.lastCall ?? [];
    expect(Buffer.from(content).toString()).toContain('trainedAlgorithmicMedia');
  });

  test('a capture that outlasts the session is not stored', async () => {
    const { services, sessionStore, images } = await openShareCard();
    const jpeg = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);
    let finishCapture;
    services.sharing.captureView.mockReturnValue(
      new Promise((resolve) => {
        finishCapture = () => resolve(jpeg);
      }),
    );
    images.forEach((image) => fireEvent(image, 'display'));
    await pressButton('Share image');
    await act(() => sessionStore.getState().session.end('accountDeleted'));

    await act(async () => finishCapture());

    expect(services.fileCache.writeFile).not.toHaveBeenCalled();
  });

  test('a failed capture is shown', async () => {
    const { services, images } = await openShareCard();
    jest.mocked(services.sharing.captureView).mockRejectedValue(new Error('Capture failed.'));
    images.forEach((image) => fireEvent(image, 'display'));

    await pressButton('Share image');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t share/);
  });
});
