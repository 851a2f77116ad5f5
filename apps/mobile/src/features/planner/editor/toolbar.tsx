import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import ListIcon from 'lucide-react-native/icons/list';
import SquarePlusIcon from 'lucide-react-native/icons/square-plus';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '../../../ui/divider';
import { Icon } from '../../../ui/icon';
import { ArmchairIcon } from '../../../ui/icons';
import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { MIN_TARGET_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

export const ROOM_TOOL = {
  id: 'room',
  label: 'Room',
  title: 'Add a room',
  icon: SquarePlusIcon,
} as const;

const TOOLS = [
  ROOM_TOOL,
  { id: 'openings', label: 'Door', title: 'Add a door or window', icon: DoorOpenIcon },
  { id: 'furniture', label: 'Furniture', title: 'Add furniture', icon: ArmchairIcon },
  { id: 'select', label: 'Select', title: 'Select from a list', icon: ListIcon },
  { id: 'view', label: 'View', title: 'View and units', icon: ZoomInIcon },
] as const;

export type Tool = (typeof TOOLS)[number];

export const Toolbar = memo(function Toolbar({ onOpen }: { onOpen: (tool: Tool) => void }) {
  return (
    <>
      <Divider />
      <Row gap="none">
        {TOOLS.map((tool) => (
          <Touchable
            key={tool.id}
            label={tool.title}
            onPress={() => onOpen(tool)}
            style={styles.tool}
          >
            <Icon icon={tool.icon} />
            <Text variant="note" size={12} color="ink" maxFontSizeMultiplier={1.2}>
              {tool.label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
