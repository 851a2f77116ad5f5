import { router } from 'expo-router';

import { getErrorMessage } from '../../../data/api-error';
import { useStoredPhotoRequest, type PhotoSubject } from '../../../data/photo-readings';
import { showToast } from '../../../ui/toast';

/** Call it above the reading's own view, which unmounts when the replaced reading is deleted. */
export function useCorrection() {
  const { mutate, isPending, error } = useStoredPhotoRequest();

  function correctReading(request: PhotoSubject & { imageRef: string }) {
    mutate(request, {
      onSuccess: (outcome) => {
        if (outcome.status !== 'done') return;
        router.setParams({ id: outcome.record.id });
        showToast('Reading updated', 'success');
      },
    });
  }

  return { correctReading, isPending, errorMessage: error ? getErrorMessage(error) : undefined };
}

export type Correction = ReturnType<typeof useCorrection>;
