import { MAX_IMAGE_SIDE } from '@fsf/contract/limits';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import ImagePicker from 'react-native-image-crop-picker';

import { encodeJpeg } from '../encode-jpeg';
import type { PhotoRequest, Photos, PickedPhoto, PickFailure } from '../photos';
import { photoCache } from './photo-cache';

const STATUSES_BY_ERROR_CODE: Record<string, PickFailure | 'cancelled'> = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_CAMERA_PERMISSION: 'camera_denied',
  E_NO_LIBRARY_PERMISSION: 'library_denied',
  E_CAMERA_IS_NOT_AVAILABLE: 'camera_unavailable',
  E_CANNOT_LAUNCH_CAMERA: 'camera_unavailable',
  E_FAILED_TO_OPEN_CAMERA: 'camera_unavailable',
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: 'camera_unavailable',
  E_NO_IMAGE_DATA_FOUND: 'unreadable',
  E_CROPPER_IMAGE_NOT_FOUND: 'unreadable',
};

function getPickedDirectory(): Directory {
  return new Directory(Paths.cache, 'picked-photos');
}

/** Adds to `leftoverPaths` the files that Android keeps outside the picker's temporary directory. */
async function pickAndCrop(
  { source, cropTitle }: PhotoRequest,
  leftoverPaths: string[],
): Promise<PickedPhoto> {
  const options = { mediaType: 'photo', forceJpg: true } as const;
  const original = await (source === 'camera'
    ? ImagePicker.openCamera(options)
    : ImagePicker.openPicker(options));
  // A library photo must stay: before Android 10, its path is the gallery's own file.
  if (source === 'camera') leftoverPaths.push(original.path);

  // `width` and `height` set both the frame's shape and the result's size. iOS defaults to 200.
  const scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(original.width, original.height));
  const { path, width, height } = await ImagePicker.openCropper({
    ...options,
    path: original.path,
    width: Math.round(original.width * scale),
    height: Math.round(original.height * scale),
    cropperToolbarTitle: cropTitle,
  });
  leftoverPaths.push(path);

  const jpeg = await encodeJpeg(path, { x: 0, y: 0, width, height });
  const file = new File(jpeg.uri);
  const directory = getPickedDirectory();
  directory.create({ idempotent: true });
  await file.move(directory);
  return { ...jpeg, uri: file.uri };
}

export const phonePhotos: Photos = {
  async pickPhoto(request) {
    const leftoverPaths: string[] = [];
    try {
      return { status: 'picked', photo: await pickAndCrop(request, leftoverPaths) };
    } catch (error) {
      const code = error instanceof Error && 'code' in error ? String(error.code) : '';
      const status = STATUSES_BY_ERROR_CODE[code];
      if (!status) throw error;
      return { status };
    } finally {
      // Deletes the picker's own copies. On Android it rejects when there are none.
      await Promise.allSettled([
        ...leftoverPaths.map((path) => ImagePicker.cleanSingle(path)),
        ImagePicker.clean(),
      ]);
    }
  },

  readPhoto: (uri) => new File(uri).arrayBuffer(),

  // Expo's global fetch rejects `{ uri, name, type }` form parts and reports no upload progress.
  uploadPhoto: ({ uri, url, onProgress, ...options }) =>
    new File(uri).upload(url, {
      ...options,
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      mimeType: 'image/jpeg',
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),

  deletePickedPhotos() {
    const directory = getPickedDirectory();
    if (directory.exists) directory.delete();
  },

  cache: photoCache,
};
