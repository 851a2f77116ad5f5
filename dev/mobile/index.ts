import { createPhoneDevice } from '@fsf/mobile/device/phone';
import { startApp } from '@fsf/mobile/start-app';
import Constants from 'expo-constants';

import { showPaymentAlert } from './payment-alert';
import { createStandIns } from './stand-ins';

// The dev API runs on the machine that served this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

startApp({ apiUrl, device: createPhoneDevice(), ...createStandIns(apiUrl, showPaymentAlert) });
