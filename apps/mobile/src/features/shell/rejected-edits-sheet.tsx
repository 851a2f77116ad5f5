import { useClient, useSyncState } from '../../data/client-context';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const RECORD_KIND_NAMES: Partial<Record<string, string>> = {
  profile: 'Your profile',
  luckySettings: 'Your lottery settings',
  home: 'A home',
  floorPlan: 'A floor plan',
  homeTask: 'A task at home',
  person: 'A person',
  ownedCrystal: 'A crystal',
  savedDate: 'A kept date',
  reading: 'A reading',
};

export function RejectedEditsSheet() {
  const { sync } = useClient();
  const { rejections } = useSyncState();
  const distinctRejections = new Map(
    rejections.map((rejection) => [`${rejection.kind}:${rejection.message}`, rejection]),
  );

  if (rejections.length === 0) return null;
  return (
    <Sheet isOpen title="A change wasn’t saved" onClose={sync.dismissRejections}>
      <Text>It couldn’t be added to your account, so your other devices won’t show it.</Text>
      {[...distinctRejections].map(([key, { kind, message }]) => (
        <Notice key={key} kind="failed" title={RECORD_KIND_NAMES[kind]} text={message} />
      ))}
    </Sheet>
  );
}
