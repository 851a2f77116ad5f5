import type { PhotoKind } from '@fsf/contract/images';
import type { PalmInputs } from '@fsf/contract/palm';
import type { RoomInputs } from '@fsf/contract/room';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { useServices } from '../services';
import { hasErrorCode } from './api-error';
import { useClient } from './client-context';
import { useRequireConsent } from './consents';
import { uploadPhoto } from './photo-transfer';
import { useRequestReading } from './readings';

export type PhotoSubject =
  { kind: 'palm'; inputs: PalmInputs } | { kind: 'room'; inputs: RoomInputs };

export type SubmissionProgress = { stage: 'uploading'; fraction: number } | { stage: 'reading' };

/** What a repeat of the same submission reuses, so that it is uploaded and charged only once. */
interface Attempt {
  photoUri: string;
  imageRef: string;
  subjectJson: string;
  readingId: string;
}

/** False if the submission only waits for a consent or a purchase. */
export function isSubmissionFailure(error: Error | null): boolean {
  return (
    error !== null &&
    !hasErrorCode(error, 'purchase_required', 'palm_consent_required', 'ai_consent_required')
  );
}

function useRequirePhotoConsents() {
  const requireConsent = useRequireConsent();
  return async (kind: PhotoKind) => {
    if (kind === 'palm') await requireConsent('palm');
    await requireConsent('ai');
  };
}

/**
 * Uploads a picked photo and requests its reading. Until consent is given, nothing is sent and
 * `progress` is undefined.
 */
export function usePhotoSubmission() {
  const { api } = useClient();
  const { photos } = useServices().device;
  const requireConsents = useRequirePhotoConsents();
  const requestReading = useRequestReading();
  const [progress, setProgress] = useState<SubmissionProgress>();
  const lastAttempt = useRef<Attempt>(undefined);
  const reportUploadProgress = (fraction: number) => setProgress({ stage: 'uploading', fraction });

  async function prepareAttempt(photoUri: string, subject: PhotoSubject): Promise<Attempt> {
    const previous = lastAttempt.current?.photoUri === photoUri ? lastAttempt.current : undefined;
    const subjectJson = JSON.stringify(subject);
    if (previous?.subjectJson === subjectJson) return previous;
    const imageRef =
      previous?.imageRef ?? (await uploadPhoto(api, photos, photoUri, reportUploadProgress));
    return { photoUri, imageRef, subjectJson, readingId: randomUUID() };
  }

  const mutation = useMutation({
    mutationFn: async ({ photoUri, subject }: { photoUri: string; subject: PhotoSubject }) => {
      setProgress(undefined);
      await requireConsents(subject.kind);
      reportUploadProgress(0);
      lastAttempt.current = await prepareAttempt(photoUri, subject);
      const { imageRef, readingId } = lastAttempt.current;

      setProgress({ stage: 'reading' });
      const photoBytes = await photos.readPhoto(photoUri);
      const outcome = await requestReading({ ...subject, imageRef }, readingId);
      // If caching fails, the result screen downloads the photo instead.
      if (outcome.status === 'done')
        await Promise.allSettled([photos.cache.save(imageRef, photoBytes)]);
      return outcome;
    },
    onError: (error) => {
      // The upload has expired, or its failed reading was deleted.
      if (hasErrorCode(error, 'not_found')) lastAttempt.current = undefined;
    },
  });
  return { ...mutation, progress };
}

/** Requests a reading of a stored photo: a retry under `readingId`, or else a correction. */
export function useStoredPhotoRequest() {
  const { sync } = useClient();
  const requireConsents = useRequirePhotoConsents();
  const requestReading = useRequestReading();
  return useMutation({
    mutationFn: async ({
      readingId = randomUUID(),
      ...request
    }: PhotoSubject & { imageRef: string; readingId?: string }) => {
      await requireConsents(request.kind);
      return requestReading(request, readingId);
    },
    // The server deletes the reading that a correction replaces, and one that shows no subject.
    onSettled: () => sync.requestSync(),
  });
}
