import { useClient, useSyncState } from '../../data/client-context';
import { Notice } from '../../ui/notice';
import { OverlayPortal } from '../../ui/overlay-portal';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export function RejectedEditsSheet() {
  const { sync } = useClient();
  const messages = [...new Set(useSyncState().rejections.map((rejection) => rejection.message))];

  if (messages.length === 0) return null;
  return (
    <OverlayPortal>
      <Sheet isOpen title="A change wasn’t saved" onClose={sync.dismissRejections}>
        <Text>It couldn’t be added to your account, so your other devices won’t show it.</Text>
        {messages.map((message) => (
          <Notice key={message} kind="failed" text={message} />
        ))}
      </Sheet>
    </OverlayPortal>
  );
}
