import type { PurchaseOutcome } from '@fsf/mobile/services';

import type { PaymentPrompt } from './sandbox-billing';

const CHOICES: { label: string; outcome: PurchaseOutcome }[] = [
  { label: 'Pay', outcome: 'purchased' },
  { label: 'Leave pending', outcome: 'pending' },
  { label: 'Decline the card', outcome: 'failed' },
  { label: 'Cancel', outcome: 'cancelled' },
];

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  cssText: string,
  text = '',
) {
  const element = document.createElement(tag);
  element.style.cssText = cssText;
  element.textContent = text;
  return element;
}

/** The sandbox store's payment sheet in the browser, where `Alert.alert` does nothing. */
export const showPaymentDialog: PaymentPrompt = (title, message) =>
  new Promise((resolve) => {
    const dialog = createElement(
      'dialog',
      'width:240px;padding:20px;border:0;border-radius:16px;font:15px/1.4 system-ui',
    );
    const buttons = CHOICES.map(({ label, outcome }) => {
      const button = createElement(
        'button',
        'width:100%;height:44px;margin-top:8px;font:inherit',
        label,
      );
      button.onclick = () => dialog.close(outcome);
      return button;
    });
    dialog.ariaLabel = title;
    dialog.append(
      createElement('h2', 'margin:0', title),
      createElement('p', '', message),
      ...buttons,
    );
    dialog.onclose = () => {
      dialog.remove();
      resolve(
        CHOICES.find(({ outcome }) => outcome === dialog.returnValue)?.outcome ?? 'cancelled',
      );
    };
    document.body.append(dialog);
    dialog.showModal();
  });
