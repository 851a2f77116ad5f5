import { useMutation } from '@tanstack/react-query';

import type { PhotoSource, PickResult } from '../../../device/photos';
import { useServices } from '../../../services';

export function usePhotoPicker(cropTitle: string) {
  const { device, monitoring } = useServices();
  return useMutation({
    mutationFn: async (source: PhotoSource): Promise<PickResult> => {
      try {
        device.photos.deletePickedPhotos();
        return await device.photos.pickPhoto({ source, cropTitle });
      } catch (error) {
        monitoring.captureError(error, { task: 'pick_photo' });
        return { status: 'unreadable' };
      }
    },
  });
}
