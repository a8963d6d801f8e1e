import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useLogEntrySheet } from '@/hooks/useLogEntrySheet';
import type { LogEntryRequest } from '@/hooks/useLogEntrySheet';
import type { DateTimeFieldProps } from '@/lib/services';
import { advanceTime, pressButton, setOnline } from '@/testing/actions';
import { buildLog, serveLogs } from '@/testing/fakeLogServer';
import { renderInApp } from '@/testing/render';
import { setTimezone } from '@/testing/timezone';

function OpenButton({ request }: { request: LogEntryRequest }) {
  const { openLogEntry } = useLogEntrySheet();
  return <Button label="Open" onPress={() => openLogEntry(request)} />;
}

function LatestDateField({ value, maximumDate = value, onChange }: DateTimeFieldProps) {
  return <Button label="Pick the latest date" onPress={() => onChange(maximumDate)} />;
}

async function openSheet(request: LogEntryRequest = {}) {
  const services = { DateTimeField: LatestDateField };
  await renderInApp(<OpenButton request={request} />, { services });
  await pressButton('Open');
}

const getSleepInput = () => screen.getByLabelText('Sleep in hours');
const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

test('the habit that opened the sheet comes first', async () => {
  await openSheet({ habit: 'water' });

  expect(screen.getAllByRole('adjustable')[0]).toHaveAccessibleName('Water');
});

describe('saving', () => {
  test('stores the touched habits and the one that opened the sheet', async () => {
    const server = serveLogs();
    await openSheet({ habit: 'sleep' });

    await pressButton('500 ml');
    await pressButton('Save');

    expect(server.listLiveRows()).toMatchObject([
      { date: '2027-01-13', type: 'sleep', value: 8 },
      { date: '2027-01-13', type: 'water', value: 500 },
    ]);
  });

  test('is disabled until a habit is selected', async () => {
    await openSheet();
    expect(getSaveButton()).toBeDisabled();

    fireEvent.press(screen.getByRole('checkbox', { name: /Sleep/ }));

    expect(getSaveButton()).toBeEnabled();
  });

  test('is disabled by 20 hours of sleep, with an inline error', async () => {
    await openSheet({ habit: 'water' });

    fireEvent.changeText(getSleepInput(), '20');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter between 0 and 16 hours.');
    expect(getSaveButton()).toBeDisabled();
  });

  test('stores Rest day as 0 minutes', async () => {
    const server = serveLogs();
    await openSheet();

    await pressButton('Rest day');
    await pressButton('Save');

    expect(server.listLiveRows()).toMatchObject([{ type: 'exercise', value: 0 }]);
  });

  test('can be undone for every habit at once', async () => {
    const server = serveLogs();
    await openSheet({ habit: 'sleep' });
    await pressButton('500 ml');
    await pressButton('Save');

    await pressButton('Undo');

    expect(server.rows).toMatchObject([{ isDeleted: true }, { isDeleted: true }]);
  });

  test('typed text can be reopened after closing without it', async () => {
    await openSheet();
    fireEvent.changeText(getSleepInput(), '6,5');

    await pressButton('Close');
    await pressButton('Reopen');

    expect(getSleepInput()).toHaveDisplayValue('6,5');
  });
});

describe('the date', () => {
  test.each([
    [/^Monday, January 11/, '2027-01-11'],
    ['Pick the latest date', '2027-01-17'],
  ])('chosen with %s is %s', async (buttonName, date) => {
    const server = serveLogs();
    await openSheet({ habit: 'water' });

    await pressButton(buttonName);
    await pressButton('Save');

    expect(server.listLiveRows()).toMatchObject([{ date }]);
  });

  test('stays as shown when midnight passes', async () => {
    jest.setSystemTime(new Date('2027-01-12T23:59:00Z'));
    const server = serveLogs();
    await openSheet({ habit: 'water' });

    await advanceTime(2 * 60_000);
    await pressButton('Save');

    expect(server.listLiveRows()).toMatchObject([{ date: '2027-01-12' }]);
  });

  test('is Monday on Sunday evening, with a note', async () => {
    jest.setSystemTime(new Date('2027-01-17T20:00:00Z'));
    const server = serveLogs();
    await openSheet({ habit: 'water' });

    expect(
      screen.getByText('This week is closed. New logs count toward Monday.'),
    ).toBeOnTheScreen();
    await pressButton('Save');

    expect(server.listLiveRows()).toMatchObject([{ date: '2027-01-18' }]);
  });

  test('moves to Monday when the week closes under the open sheet', async () => {
    jest.setSystemTime(new Date('2027-01-17T18:59:00Z'));
    await openSheet();

    await advanceTime(60_000);

    expect(screen.getByRole('heading', { name: 'Log Monday' })).toBeOnTheScreen();
  });

  test('of a traveller whose Monday precedes the close counts toward next week', async () => {
    setTimezone('Pacific/Auckland');
    jest.setSystemTime(new Date('2027-01-17T18:00:00Z'));

    await openSheet();

    expect(screen.getByText(/counts toward next week/)).toBeOnTheScreen();
  });
});

describe('the stepper', () => {
  test('announces its habit, value and unit', async () => {
    await openSheet();

    expect(screen.getByRole('adjustable', { name: 'Sleep' })).toHaveAccessibilityValue({
      text: '8 hours',
    });
  });

  test.each([
    ['increment', '8.5'],
    ['decrement', '7.5'],
  ])('answers a screen reader’s %s', async (actionName, expected) => {
    await openSheet();

    fireEvent(screen.getByRole('adjustable', { name: 'Sleep' }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(getSleepInput()).toHaveDisplayValue(expected);
  });

  test('repeats while held, and stops on release', async () => {
    await openSheet();
    const button = screen.getByRole('button', { name: 'Increase Sleep' });

    fireEvent(button, 'longPress');
    await advanceTime(100);
    await advanceTime(100);
    fireEvent(button, 'pressOut');
    await advanceTime(1000);

    expect(getSleepInput()).toHaveDisplayValue('9.5');
  });

  test('is alone with Save while the keyboard is open', async () => {
    await openSheet();

    fireEvent(screen.getByLabelText('Water in millilitres'), 'focus');
    act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

    expect(screen.getByRole('adjustable')).toHaveAccessibleName('Water');
    expect(getSaveButton()).toBeOnTheScreen();
  });
});

describe('an existing entry', () => {
  test('can be edited', async () => {
    const entry = buildLog();
    const server = serveLogs([entry]);
    await openSheet();

    await pressButton('Edit 250 ml of water');
    fireEvent.changeText(screen.getByLabelText('Water in millilitres'), '1.500');
    await pressButton('Save');

    expect(server.listLiveRows()).toMatchObject([{ id: entry.id, value: 1500 }]);
  });

  test('can be deleted', async () => {
    const server = serveLogs([buildLog()]);
    await openSheet();

    await pressButton('Delete 250 ml of water');

    expect(server.listLiveRows()).toEqual([]);
  });

  test('is restored by Undo', async () => {
    const server = serveLogs([buildLog()]);
    await openSheet();
    await pressButton('Delete 250 ml of water');

    await pressButton('Undo');

    expect(server.listLiveRows()).toMatchObject([{ value: 250 }]);
  });

  test('is marked pending, then synced', async () => {
    serveLogs();
    await openSheet({ habit: 'water' });
    await setOnline(false);
    await pressButton('Save');
    await pressButton('Open');
    expect(screen.getByText('Pending')).toBeOnTheScreen();

    await setOnline(true);

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  test('is named in the week strip', async () => {
    serveLogs([buildLog({ date: '2027-01-12' })]);

    await openSheet();

    const name = 'Tuesday, January 12. Logged: Water';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });
});
