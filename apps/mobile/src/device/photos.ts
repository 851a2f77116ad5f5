import type { ComponentType } from 'react';

export type PhotoSource = 'camera' | 'library';

export interface PhotoRequest {
  source: PhotoSource;
  /** Width ÷ height of the crop frame. */
  aspectRatio: number;
  cropTitle: string;
}

export type PickResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' }
  | { status: 'permission_denied' }
  | { status: 'camera_unavailable' }
  | { status: 'unreadable' };

/** Local copies of uploaded photos, so that a saved reading opens offline. */
export interface PhotoCache {
  /** Resolves to a displayable URI, or to undefined if `imageRef` is not cached. */
  getUri(imageRef: string): Promise<string | undefined>;
  save(imageRef: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Deletes every photo that is not in `imageRefs`. An empty list wipes the cache. */
  retainOnly(imageRefs: readonly string[]): Promise<void>;
}

export interface Photos {
  /** Picks and crops a photo. The result is a JPEG within the contract's image limits. */
  pickPhoto(request: PhotoRequest): Promise<PickResult>;
  /** Opens a picked photo as a multipart part that this platform's `fetch` accepts. */
  openFile(uri: string): Promise<Blob>;
  cache: PhotoCache;
  /** Present where the crop step is drawn by the app. It must be mounted during `pickPhoto`. */
  CropperHost?: ComponentType;
}
