import { useClient, useSyncState } from '../../data/client-context';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export function RejectedEditsSheet() {
  const { sync } = useClient();
  const messages = [...new Set(useSyncState().rejections.map((rejection) => rejection.message))];

  return (
    <Sheet
      isOpen={messages.length > 0}
      title="A change wasn’t saved"
      onClose={sync.dismissRejections}
    >
      <Text>It couldn’t be added to your account, so your other devices won’t show it.</Text>
      {messages.map((message) => (
        <Notice key={message} kind="failed" text={message} />
      ))}
    </Sheet>
  );
}
