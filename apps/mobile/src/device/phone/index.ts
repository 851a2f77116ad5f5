import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Linking } from 'react-native';

import type { Device } from '../device';
import { haptics } from '../haptics';
import { DATABASE_NAME, SESSION_KEY } from '../storage-names';
import { compass } from './compass';
import { phonePhotos } from './photos';
import { createReminders } from './reminders';
import { sharing } from './sharing';

// Readable when iOS prewarms the app behind the lock screen, and never restored to another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createPhoneDevice(): Device {
  // Android remounts the app in the same runtime when it recreates the activity. A second open
  // would share the native connection, which closes when the first handle is garbage-collected.
  let connection: Promise<SQLiteDatabase> | undefined;

  return {
    openDatabase: () => (connection ??= openDatabaseAsync(DATABASE_NAME)),
    sessionStorage: {
      read: () => SecureStore.getItemAsync(SESSION_KEY),
      write: (value) => SecureStore.setItemAsync(SESSION_KEY, value, KEYCHAIN_OPTIONS),
      clear: () => SecureStore.deleteItemAsync(SESSION_KEY),
    },
    haptics,
    photos: phonePhotos,
    sharing,
    compass,
    reminders: createReminders(),
    openSettings: () => Linking.openSettings(),
  };
}
