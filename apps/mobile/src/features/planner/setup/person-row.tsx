import { formatResidentName } from '@fsf/lore/home/labels';
import { KUA_GROUP_NAMES } from '@fsf/lore/names';
import { getKuaGroup } from '@fsf/metaphysics';
import { useRouter } from 'expo-router';

import { Divider } from '../../../ui/divider';
import { IconButton } from '../../../ui/icon-button';
import { PencilIcon } from '../../../ui/icons';
import { ListRow } from '../../../ui/list-row';
import { Row } from '../../../ui/row';
import { Touchable } from '../../../ui/touchable';
import { CheckMark } from '../check-mark';
import type { HouseholdMember } from '../use-household-candidates';

type Props = {
  person: HouseholdMember;
  isResident: boolean;
  onChange: (isResident: boolean) => void;
};

export function PersonRow({ person, isResident, onChange }: Props) {
  const router = useRouter();
  const { id, name, kua, isSeeker } = person;

  return (
    <>
      {!isSeeker && <Divider />}
      <Row gap="none">
        <Touchable
          role="checkbox"
          aria-checked={isResident}
          onPress={() => onChange(!isResident)}
          style={{ flex: 1 }}
        >
          <ListRow
            leading={<CheckMark isChecked={isResident} />}
            title={formatResidentName(person)}
            subtitle={
              kua
                ? `Kua ${kua} · ${KUA_GROUP_NAMES[getKuaGroup(kua)]}`
                : 'Add their gender to get their directions'
            }
          />
        </Touchable>
        {!isSeeker && (
          <IconButton
            icon={PencilIcon}
            label={`Edit ${name}`}
            onPress={() => router.push(`/people/${id}`)}
          />
        )}
      </Row>
    </>
  );
}
