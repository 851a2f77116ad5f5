import { SUBSCRIPTION_PRODUCT_ID } from '@fsf/contract/entitlements';
import type { PhotoKind } from '@fsf/contract/images';

import { useEntitlements } from '../../../data/entitlements';
import type { PhotoSource } from '../../../device/photos';
import { Button } from '../../../ui/button';
import { CameraIcon, ImageIcon } from '../../../ui/icons';
import { Text } from '../../../ui/text';

type Props = { kind: PhotoKind; onPick: (source: PhotoSource) => void };

export function SourceButtons({ kind, onPick }: Props) {
  const { freeRemaining, getAccess } = useEntitlements();
  return (
    <>
      <Button label="Take a photo" icon={CameraIcon} onPress={() => onPick('camera')} />
      <Button
        label="Choose from library"
        variant="outline"
        icon={ImageIcon}
        onPress={() => onPick('library')}
      />
      {getAccess(SUBSCRIPTION_PRODUCT_ID) === 'locked' && (
        <Text variant="note" align="center">
          {freeRemaining?.[kind]
            ? `Your first ${kind} reading is free.`
            : `More ${kind} readings come with the subscription.`}
        </Text>
      )}
    </>
  );
}
