import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { encodeJpeg, type CropArea } from '../encode-jpeg';
import type { Photos, PhotoUpload } from '../photos';
import { CropperHost, requestCrop } from './cropper-host';
import { photoCache } from './photo-cache';

const pickedUris = new Set<string>();

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Uses XMLHttpRequest because fetch reports no upload progress. */
function sendForm(form: FormData, { url, headers, onProgress, signal }: PhotoUpload) {
  return new Promise<{ status: number; body: string }>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error('The upload failed'));
    request.onabort = () => reject(new Error('The upload was aborted'));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

async function chooseCropArea(
  { uri, width, height }: ImagePickerAsset,
  title: string,
): Promise<CropArea | undefined> {
  const library = await import('react-easy-crop').catch(() => undefined);
  // Offline, before the library has been cached, the photo is kept whole.
  if (!library) return { x: 0, y: 0, width, height };
  return requestCrop({ CropSurface: library.default, uri, aspectRatio: width / height, title });
}

export const browserPhotos: Photos = {
  async pickPhoto({ source, cropTitle }) {
    const { assets } = await (source === 'camera'
      ? launchCameraAsync()
      : launchImageLibraryAsync());
    if (!assets?.[0]) return { status: 'cancelled' };
    // The picker reports a size of 0 for a format that this browser cannot decode.
    const { uri, width, type } = assets[0];
    if (type !== 'image' || width === 0) return { status: 'unreadable' };

    const area = await chooseCropArea(assets[0], cropTitle);
    const photo = area && (await encodeJpeg(uri, area));
    URL.revokeObjectURL(uri);
    if (!photo) return { status: 'cancelled' };
    pickedUris.add(photo.uri);
    return { status: 'picked', photo };
  },

  readPhoto: async (uri) => (await readBlob(uri)).arrayBuffer(),

  async uploadPhoto(upload) {
    const form = new FormData();
    form.append(upload.fieldName, await readBlob(upload.uri), 'photo.jpg');
    return sendForm(form, upload);
  },

  deletePickedPhotos() {
    for (const uri of pickedUris) URL.revokeObjectURL(uri);
    pickedUris.clear();
  },

  cache: photoCache,
  CropperHost,
};
