import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PhotoSource, PickResult } from '../../../device/photos';
import { useServices } from '../../../services';

/** Picked photos are deleted from the device when the calling screen closes. */
export function usePhotoPicker(cropTitle: string) {
  const { device, monitoring } = useServices();
  useEffect(() => () => device.photos.deletePickedPhotos(), [device]);

  return useMutation({
    mutationFn: async (source: PhotoSource): Promise<PickResult> => {
      try {
        return await device.photos.pickPhoto({ source, cropTitle });
      } catch (error) {
        monitoring.captureError(error, { task: 'pick_photo' });
        return { status: 'unreadable' };
      }
    },
  });
}
