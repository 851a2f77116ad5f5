import { PHOTO_ROOM_NAMES } from '@fsf/lore/room';
import { PHOTO_ROOM_TYPES } from '@fsf/metaphysics';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ChoiceChips } from '../../../ui/choice-chips';
import { FormField } from '../../../ui/form-field';
import { CaptureScreen } from '../capture/capture-screen';
import { FacingField } from './facing-field';
import { roomFormSchema } from './room-form';
import { RoomGuide } from './room-guide';

const ROOM_TYPE_OPTIONS = PHOTO_ROOM_TYPES.map((value) => ({
  value,
  label: PHOTO_ROOM_NAMES[value],
}));

export function RoomCaptureScreen() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(roomFormSchema),
    defaultValues: { facing: '' },
  });

  return (
    <CaptureScreen
      kind="room"
      guide={<RoomGuide />}
      validateFields={(onValid) =>
        void handleSubmit((inputs) => onValid({ kind: 'room', inputs }))()
      }
    >
      <FormField control={control} name="roomType">
        {(field) => <ChoiceChips label="Room type" options={ROOM_TYPE_OPTIONS} {...field} />}
      </FormField>
      <FormField control={control} name="facing">
        {(field) => <FacingField {...field} />}
      </FormField>
    </CaptureScreen>
  );
}
