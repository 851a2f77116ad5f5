import type { ComponentType } from 'react';

export type PhotoSource = 'camera' | 'library';

export interface PhotoRequest {
  source: PhotoSource;
  cropTitle: string;
}

export interface PickedPhoto {
  uri: string;
  /** Width ÷ height. */
  aspectRatio: number;
}

export type PickFailure = 'camera_denied' | 'library_denied' | 'camera_unavailable' | 'unreadable';

export type PickResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' | PickFailure };

export interface PhotoUpload {
  uri: string;
  url: string;
  headers: Record<string, string>;
  fieldName: string;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** Local copies of uploaded photos, so that a saved reading opens offline. */
export interface PhotoCache {
  /** Resolves to a displayable URI, or to undefined if `imageRef` is not cached. */
  getUri(imageRef: string): Promise<string | undefined>;
  /** Resolves to a displayable URI. */
  save(imageRef: string, bytes: ArrayBuffer): Promise<string>;
  /** Deletes every photo that is not in `imageRefs`. */
  retainOnly(imageRefs: readonly string[]): Promise<void>;
}

export interface Photos {
  /** Picks and crops a photo. The result is a JPEG within the contract's image limits. */
  pickPhoto(request: PhotoRequest): Promise<PickResult>;
  readPhoto(uri: string): Promise<ArrayBuffer>;
  /** Sends a multipart POST. Resolves for every HTTP status, and rejects on a network failure. */
  uploadPhoto(upload: PhotoUpload): Promise<{ status: number; body: string }>;
  /** Deletes the results of `pickPhoto`. */
  deletePickedPhotos(): void;
  cache: PhotoCache;
  /** Present where the crop step is drawn by the app. It must be mounted during `pickPhoto`. */
  CropperHost?: ComponentType;
}
