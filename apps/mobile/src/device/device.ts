import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Photos } from './photos';

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's async API that behaves the same on phones and in the browser. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/** Holds the serialized session across launches. */
interface SessionStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

type HapticEffect = 'selection' | 'impact' | 'success';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface Heading {
  /** Clockwise from magnetic north, in [0, 360), for the top edge of a device held flat. */
  degrees: number;
  /** The sensor reports low accuracy. Moving the device in a figure of eight recalibrates it. */
  needsCalibration: boolean;
}

type HeadingSubscription = { status: 'active'; remove(): void } | { status: 'denied' };

export interface Compass {
  /** Requests permission if needed. `onError` reports a sensor failure after the start. */
  watchHeading(
    onHeading: (heading: Heading) => void,
    onError: () => void,
  ): Promise<HeadingSubscription>;
}

export interface Reminder {
  title: string;
  body: string;
  date: Date;
  /** The route that a tap on the notification opens, such as `/lucky?date=2027-02-04`. */
  route: string;
}

export interface Reminders {
  /** Prompts if the system still allows it. Resolves to whether notifications are permitted. */
  requestPermission(): Promise<boolean>;
  /** Replaces every scheduled reminder. Past dates are skipped; an empty list cancels all. */
  replaceSchedule(reminders: Reminder[]): Promise<void>;
  /** Reports each tapped reminder, including one that launched the app. Returns an unsubscriber. */
  addTapListener(onTap: (route: string) => void): () => void;
}

interface SharedFile {
  /** With its extension, such as `moving-day.ics`. */
  fileName: string;
  mimeType: 'text/calendar' | 'application/json';
}

/** Phones open the share sheet; the browser downloads or prints. Cancelling is not an error. */
export interface Sharing {
  shareTextFile(file: SharedFile & { text: string }): Promise<void>;
  /** Stores the body outside the JavaScript heap, and resolves to the URI for `shareDownload`. */
  saveDownload(response: Response, fileName: string): Promise<string>;
  shareDownload(file: SharedFile & { uri: string }): Promise<void>;
  /** Captures the view as a PNG. On Android the view needs `collapsable={false}`. */
  shareViewImage(view: RefObject<View | null>, fileName: string): Promise<void>;
  /** `html` is a complete, self-contained document. */
  sharePdf(html: string, fileName: string): Promise<void>;
  /** Deletes the cached copy of the last shared file. The browser keeps no copy. */
  deleteSharedFiles?: () => void;
}

/** What the platform offers. An optional capability is absent where the platform lacks it. */
export interface Device {
  /**
   * Call it once. Only one browser tab can hold the database: while another does, `onBlocked` is
   * called and the promise stays pending until that tab closes.
   */
  openDatabase(onBlocked: () => void): Promise<SqlDatabase>;
  sessionStorage: SessionStorage;
  haptics: Haptics;
  photos: Photos;
  sharing: Sharing;
  compass?: Compass;
  reminders?: Reminders;
  /** Opens this app's page in the system settings, where a refused permission can be granted. */
  openSettings?: () => Promise<void>;
}
