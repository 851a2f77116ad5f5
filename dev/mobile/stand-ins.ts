import type { Services } from '@fsf/mobile/services';

import { createLocalGoogleProvider } from './local-google-provider';
import { sampleAds } from './sample-ads';
import { createSandboxBilling, type PaymentPrompt } from './sandbox-billing';

export function createStandIns(
  apiUrl: string,
  promptForPayment: PaymentPrompt,
): Omit<Services, 'apiUrl' | 'device'> {
  return {
    billing: createSandboxBilling(apiUrl, promptForPayment),
    ads: sampleAds,
    identityProviders: [createLocalGoogleProvider(apiUrl)],
    monitoring: { captureError: (error, tags) => console.warn(tags, error) },
  };
}
