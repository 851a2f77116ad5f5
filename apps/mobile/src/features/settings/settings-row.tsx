import type { ComponentProps } from 'react';

import { Icon, type IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';

type Props = ComponentProps<typeof ListRow> & { icon: IconComponent; isDestructive?: boolean };

export function SettingsRow({ icon, isDestructive, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      leading={<Icon icon={icon} color={isDestructive ? 'fire' : 'secondary'} />}
    />
  );
}
