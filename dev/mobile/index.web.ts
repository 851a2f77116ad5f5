import { createBrowserDevice } from '@fsf/mobile/device/browser';
import { startApp } from '@fsf/mobile/start-app';

import { showPaymentDialog } from './payment-dialog';
import { createStandIns } from './stand-ins';

type Device = ReturnType<typeof createBrowserDevice>;

declare global {
  interface Window {
    /** The screenshot run defines it, to show the states that need a phone's capabilities. */
    createDeviceStandIns?: (device: Device) => Partial<Device>;
  }
}

// Without a port setting this is an exported build, which the dev API serves itself.
const apiUrl = `${location.protocol}//${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? location.port}`;
const device = createBrowserDevice();

startApp({
  apiUrl,
  device: { ...device, ...window.createDeviceStandIns?.(device) },
  ...createStandIns(apiUrl, showPaymentDialog),
});
