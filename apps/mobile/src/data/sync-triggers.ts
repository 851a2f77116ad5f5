import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useClient, useSession } from './client-context';

const RETRY_INTERVAL_MS = 30_000;

/** Feeds the device's network and foreground state to TanStack Query. */
export function useDeviceStateListeners(): void {
  useEffect(() => {
    const setNetworkState = (state: NetworkState) =>
      onlineManager.setOnline(state.isConnected !== false);
    void getNetworkStateAsync().then(setNetworkState);
    const subscriptions = [
      addNetworkStateListener(setNetworkState),
      AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active')),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
}

/** Syncs on sign-in and launch, on foreground, on reconnection, and again after a failure. */
export function useSyncTriggers(): void {
  const { sync } = useClient();
  const token = useSession().account?.token;

  useEffect(() => {
    if (!token) return;
    const requestSyncIf = (condition: boolean) => {
      if (condition) sync.requestSync();
    };
    sync.requestSync();
    const unsubscribers = [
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
  }, [sync, token]);
}
