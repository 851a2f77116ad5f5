import { createBrowserDevice } from '@fsf/mobile/device/browser';
import { startApp } from '@fsf/mobile/start-app';

import { showPaymentDialog } from './payment-dialog';
import { createStandIns } from './stand-ins';

// Without a port setting this is an exported build, which the dev API serves itself.
const apiUrl = `${location.protocol}//${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? location.port}`;

startApp({ apiUrl, device: createBrowserDevice(), ...createStandIns(apiUrl, showPaymentDialog) });
