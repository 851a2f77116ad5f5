import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { IconButton } from './icon-button';
import { ShareIcon } from './icons';
import { Notice } from './notice';
import { Row } from './row';
import { Seal } from './seal';
import { Sheet } from './sheet';
import { Text } from './text';
import { GUTTER, SPACING, useTheme } from './theme';

type Props = {
  onShare: (view: RefObject<View | null>) => void;
  isSharing: boolean;
  hasFailed: boolean;
  /** The picture's content. */
  children: ReactNode;
};

/** Previews a picture in a sheet, so that the seeker sees exactly what will be shared. */
export function ShareButton({ onShare, isSharing, hasFailed, children }: Props) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const pictureRef = useRef<View>(null);

  return (
    <>
      <IconButton icon={ShareIcon} label="Share" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        title="Share as a picture"
        onClose={() => setIsOpen(false)}
        footer={
          <>
            {hasFailed && <Notice kind="failed" text="The picture couldn’t be made. Try again." />}
            <Button
              label="Share picture"
              icon={ShareIcon}
              isBusy={isSharing}
              onPress={() => onShare(pictureRef)}
            />
          </>
        }
      >
        <View
          ref={pictureRef}
          collapsable={false}
          style={[styles.picture, { backgroundColor: colors.page }]}
        >
          {children}
          <Row justify="center">
            <Seal character="福" size={20} />
            <Text variant="label">Feng Shui Fortune</Text>
          </Row>
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { gap: SPACING.lg, padding: GUTTER },
});
