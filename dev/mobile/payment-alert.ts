import { Alert, Platform, type AlertButton } from 'react-native';

import type { PaymentPrompt } from './sandbox-billing';

/** The sandbox store's payment sheet on a phone. */
export const showPaymentAlert: PaymentPrompt = (title, message) =>
  new Promise((resolve) => {
    const cancelPurchase = () => resolve('cancelled');
    const buttons: AlertButton[] = [
      { text: 'Decline the card', onPress: () => resolve('failed') },
      { text: 'Leave pending', onPress: () => resolve('pending') },
      { text: 'Pay', onPress: () => resolve('purchased') },
    ];
    // Android shows three buttons at most, and cancels on a tap outside the alert.
    if (Platform.OS === 'ios')
      buttons.push({ text: 'Cancel', style: 'cancel', onPress: cancelPurchase });
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: cancelPurchase });
  });
