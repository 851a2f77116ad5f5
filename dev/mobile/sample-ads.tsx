import type { Ads } from '@fsf/mobile/services';
import { StyleSheet, Text, View } from 'react-native';

const BANNER_SIZE = { width: 320, height: 50 };

function SampleBanner() {
  return (
    <View style={styles.banner}>
      <Text allowFontScaling={false} style={styles.badge}>
        Sample ad
      </Text>
      <Text allowFontScaling={false} style={styles.copy}>
        Cloud Peak oolong, picked in spring
      </Text>
    </View>
  );
}

export const sampleAds: Ads = {
  Banner: SampleBanner,
  bannerHeight: BANNER_SIZE.height,
  hasPrivacyOptions: () => Promise.resolve(false),
  showPrivacyOptions: () => Promise.reject(new Error('Sample ads have no privacy options')),
};

const styles = StyleSheet.create({
  banner: {
    ...BANNER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#DDE7DF',
  },
  badge: { fontSize: 11, color: '#44524A' },
  copy: { fontSize: 14, fontWeight: '600', color: '#1E3A2B' },
});
