import { act, renderHook } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { requestForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location';
import * as Notifications from 'expo-notifications';
import { printToFileAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useCompassHeading } from '../../data/compass';
import { ServicesContext, type Services } from '../../services';
import { createPhoneDevice } from '.';
import { compass } from './compass';
import { createReminders } from './reminders';
import { sharing } from './sharing';

jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-router', () => ({
  useFocusEffect: (effect: () => void) => require('react').useEffect(effect, [effect]),
}));

const getMock = (libraryFunction: unknown) => libraryFunction as jest.Mock;

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

test('a remounted app reuses the open database', async () => {
  const device = createPhoneDevice();

  await device.openDatabase(jest.fn());
  await device.openDatabase(jest.fn());

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

describe('session storage', () => {
  const { sessionStorage } = createPhoneDevice();

  beforeEach(() => sessionStorage.write('token'));

  test('reads what was written', async () => {
    expect(await sessionStorage.read()).toBe('token');
  });

  test('reads null once cleared', async () => {
    await sessionStorage.clear();

    expect(await sessionStorage.read()).toBeNull();
  });

  test('is never restored to another phone', () => {
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

describe('compass', () => {
  const remove = jest.fn();

  async function renderCompass(granted: boolean) {
    getMock(requestForegroundPermissionsAsync).mockResolvedValue({ granted });
    getMock(watchHeadingAsync).mockResolvedValue({ remove });
    const services = { device: { compass } } as Services;
    const hook = renderHook(() => useCompassHeading(true), {
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
    await act(async () => {});
    return hook;
  }

  test.each([
    [0, 3, { status: 'active', degrees: 0, needsCalibration: false }],
    [135.5, 1, { status: 'active', degrees: 135.5, needsCalibration: true }],
    [-1, 0, { status: 'starting' }],
  ])('reads magnetic heading %d at accuracy %d', async (magHeading, accuracy, expected) => {
    const { result } = await renderCompass(true);
    const [emitHeading] = getMock(watchHeadingAsync).mock.lastCall;

    act(() => emitHeading({ magHeading, trueHeading: 10, accuracy }));

    expect(result.current).toEqual(expected);
  });

  test('reports a refused permission without starting the sensor', async () => {
    const { result } = await renderCompass(false);

    expect(result.current).toEqual({ status: 'denied' });
    expect(watchHeadingAsync).not.toHaveBeenCalled();
  });

  test('fails when the sensor never sends a heading', async () => {
    jest.useFakeTimers();
    const { result } = await renderCompass(true);

    act(() => jest.runAllTimers());

    expect(result.current).toEqual({ status: 'failed' });
  });

  test('stops the sensor when the screen closes', async () => {
    (await renderCompass(true)).unmount();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('reminders', () => {
  let scheduledTitles: string[] = [];

  function createReminder(hoursFromNow: number) {
    const date = new Date(Date.now() + hoursFromNow * 3_600_000);
    return { title: String(hoursFromNow), body: '', date, route: '/' };
  }

  beforeEach(() => {
    getMock(Notifications.cancelAllScheduledNotificationsAsync).mockImplementation(async () => {
      scheduledTitles = [];
    });
    getMock(Notifications.scheduleNotificationAsync).mockImplementation(async ({ content }) => {
      scheduledTitles.push(content.title);
    });
  });

  test('schedules the 64 soonest future reminders', async () => {
    const reminders = Array.from({ length: 100 }, (_, index) => createReminder(90 - index));

    await createReminders().replaceSchedule(reminders);

    expect(scheduledTitles).toEqual(Array.from({ length: 64 }, (_, index) => String(index + 1)));
  });

  test('keeps only the later of two overlapping schedules', async () => {
    const { replaceSchedule } = createReminders();

    await Promise.all([replaceSchedule([createReminder(1)]), replaceSchedule([createReminder(2)])]);

    expect(scheduledTitles).toEqual(['2']);
  });

  test('reports a refused permission, after creating the channel that Android needs', async () => {
    getMock(Notifications.requestPermissionsAsync).mockResolvedValue({ granted: false });

    expect(await createReminders().requestPermission()).toBe(false);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  test('reports and clears the tap that launched the app', () => {
    const onTap = jest.fn();
    getMock(Notifications.getLastNotificationResponse).mockReturnValue({
      notification: { request: { content: { data: { route: '/lucky' } } } },
    });

    createReminders().addTapListener(onTap);

    expect(onTap.mock.calls).toEqual([['/lucky']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});

describe('sharing', () => {
  const getSharedFile = () => new File(getMock(shareAsync).mock.lastCall[0]);
  const shareCalendar = (fileName: string) =>
    sharing.shareTextFile({ fileName, mimeType: 'text/calendar', text: 'BEGIN:VCALENDAR' });

  test('shares text under a name that is valid in a path', async () => {
    await shareCalendar('move 1/2.ics');

    expect(getSharedFile().name).toBe('move 1-2.ics');
    expect(await getSharedFile().text()).toBe('BEGIN:VCALENDAR');
  });

  test('shares a download that arrived in chunks', async () => {
    const body = new ReadableStream({
      start(controller) {
        for (const text of ['{"a":', '1}']) controller.enqueue(new TextEncoder().encode(text));
        controller.close();
      },
    });

    const uri = await sharing.saveDownload({ body } as Response, 'data.json');
    await sharing.shareDownload({ uri, fileName: 'data.json', mimeType: 'application/json' });

    expect(await getSharedFile().text()).toBe('{"a":1}');
  });

  test('shares the decoded bytes of a captured view', async () => {
    getMock(captureRef).mockResolvedValue(btoa('PNG bytes'));

    await sharing.shareViewImage({ current: null }, 'card.png');

    expect(await getSharedFile().text()).toBe('PNG bytes');
  });

  test('shares a printed PDF and leaves no second copy', async () => {
    const printedFile = new File(Paths.cache, 'printed.pdf');
    printedFile.write('%PDF');
    getMock(printToFileAsync).mockResolvedValue({ uri: printedFile.uri });

    await sharing.sharePdf('<p>Plan</p>', 'plan.pdf');

    expect(await getSharedFile().text()).toBe('%PDF');
    expect(printedFile.exists).toBe(false);
  });

  test('deletes the shared copy', async () => {
    await shareCalendar('move.ics');

    sharing.deleteSharedFiles?.();

    expect(getSharedFile().exists).toBe(false);
  });
});
