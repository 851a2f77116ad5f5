import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { subscribeKey } from 'valtio/utils';

import type { Client } from './client-context';

const RETRY_INTERVAL_MS = 30_000;

/** Feeds the device's network and foreground state to TanStack Query. Returns an unsubscriber. */
function watchDeviceState(): () => void {
  const setNetworkState = (state: NetworkState) =>
    onlineManager.setOnline(state.isConnected !== false);
  void getNetworkStateAsync().then(setNetworkState);
  const subscriptions = [
    addNetworkStateListener(setNetworkState),
    AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active')),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Syncs on launch, sign-in, foreground and reconnection, and after a failure. Returns a stop function. */
export function startSyncTriggers({ session, sync }: Client): () => void {
  function requestSyncIf(condition: boolean) {
    if (condition && session.account) sync.requestSync();
  }

  requestSyncIf(true);
  const unsubscribers = [
    watchDeviceState(),
    subscribeKey(session, 'account', () => requestSyncIf(true)),
    focusManager.subscribe(requestSyncIf),
    onlineManager.subscribe(requestSyncIf),
  ];
  const retryTimer = setInterval(
    () => requestSyncIf(sync.state.hasFailed && onlineManager.isOnline()),
    RETRY_INTERVAL_MS,
  );
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearInterval(retryTimer);
  };
}
