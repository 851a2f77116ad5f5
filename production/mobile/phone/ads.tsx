import type { Ads } from '@fsf/mobile/services';
import { useEffect, useEffectEvent, useState } from 'react';
import mobileAds, {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  BannerAd,
  BannerAdSize,
  MaxAdContentRating,
} from 'react-native-google-mobile-ads';

// BannerAdSize.BANNER is 320 × 50. Adaptive sizes are unknown until the ad has loaded.
const BANNER_HEIGHT = 50;

export function createAds(bannerUnitId: string): Ads {
  let consentGathering: Promise<unknown> | undefined;
  let initialization: Promise<unknown> | undefined;

  /** Gathers consent once per launch. If that fails, the previous launch's consent applies. */
  async function getConsentInfo() {
    consentGathering ??= Promise.allSettled([AdsConsent.gatherConsent()]);
    await consentGathering;
    return AdsConsent.getConsentInfo();
  }

  /** Resolves to whether ads may be requested. */
  async function initializeAds(): Promise<boolean> {
    if (!(await getConsentInfo()).canRequestAds) return false;
    // Rating T excludes gambling ads, which must not appear beside lottery picks.
    initialization ??= mobileAds()
      .setRequestConfiguration({ maxAdContentRating: MaxAdContentRating.T })
      .then(() => mobileAds().initialize());
    await initialization;
    return true;
  }

  function Banner({ onUnavailable }: { onUnavailable: () => void }) {
    const [isReady, setIsReady] = useState(false);
    const reportUnavailable = useEffectEvent(onUnavailable);

    useEffect(() => {
      initializeAds().then(
        (canRequestAds) => (canRequestAds ? setIsReady(true) : reportUnavailable()),
        () => reportUnavailable(),
      );
    }, []);

    if (!isReady) return null;
    return (
      <BannerAd unitId={bannerUnitId} size={BannerAdSize.BANNER} onAdFailedToLoad={onUnavailable} />
    );
  }

  return {
    Banner,
    bannerHeight: BANNER_HEIGHT,
    // This shows no form, so a paying seeker who opens Settings is never asked about ads.
    async hasPrivacyOptions() {
      const info = await AdsConsent.requestInfoUpdate().catch(() => AdsConsent.getConsentInfo());
      const { REQUIRED } = AdsConsentPrivacyOptionsRequirementStatus;
      return info.privacyOptionsRequirementStatus === REQUIRED;
    },
    async showPrivacyOptions() {
      await AdsConsent.showPrivacyOptionsForm();
    },
  };
}
