import type { ReactNode } from 'react';

import { Icon, type IconComponent } from '../../../ui/icon';
import { Panel } from '../../../ui/panel';
import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { Viewfinder } from './viewfinder';

type Props = {
  title: string;
  drawing: ReactNode;
  tips: readonly { icon: IconComponent; text: string }[];
};

export function CaptureGuide({ title, drawing, tips }: Props) {
  return (
    <>
      <Viewfinder>{drawing}</Viewfinder>
      <Text variant="title" align="center">
        {title}
      </Text>
      <Panel style={{ gap: SPACING.md }}>
        {tips.map(({ icon, text }) => (
          <Row key={text} gap="md">
            <Icon icon={icon} color="wood" />
            <Text>{text}</Text>
          </Row>
        ))}
      </Panel>
    </>
  );
}
