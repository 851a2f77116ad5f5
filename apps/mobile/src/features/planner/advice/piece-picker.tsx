import { formatPieceUsers, formatRoomName } from '@fsf/lore/home/labels';
import { FURNITURE_NAMES } from '@fsf/lore/plan-names';
import type { Furniture } from '@fsf/metaphysics/home';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../ui/icon';
import { CheckIcon, ChevronDownIcon } from '../../../ui/icons';
import { INLINE_TARGET } from '../../../ui/inline-target';
import { ListRow } from '../../../ui/list-row';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { useHomePlan } from '../home-plan';

type Props = { pieces: Furniture[]; selectedPiece: Furniture; onSelect: (index: number) => void };

export function PiecePicker({ pieces, selectedPiece, onSelect }: Props) {
  const { plan, residents } = useHomePlan();
  const [isOpen, setIsOpen] = useState(false);
  const kindName = FURNITURE_NAMES[selectedPiece.kind];

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={INLINE_TARGET}>
        <Row gap="xs">
          <Text variant="strong" size={15}>
            {kindName} {pieces.indexOf(selectedPiece) + 1} of {pieces.length}
          </Text>
          <Icon icon={ChevronDownIcon} size={16} />
        </Row>
      </Touchable>
      <Sheet
        isOpen={isOpen}
        title={`Which ${kindName.toLowerCase()}?`}
        onClose={() => setIsOpen(false)}
      >
        <View>
          {pieces.map((piece, index) => (
            <ListRow
              key={piece.id}
              hasDivider={index > 0}
              title={formatPieceUsers(piece, residents)}
              subtitle={formatRoomName(plan, piece.roomId)}
              trailing={piece === selectedPiece && <Icon icon={CheckIcon} />}
              onPress={() => {
                onSelect(index);
                setIsOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
