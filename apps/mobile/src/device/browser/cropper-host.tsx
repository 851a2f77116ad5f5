import { useEffect } from 'react';
import { proxy, ref, useSnapshot } from 'valtio';

import type { CropArea } from '../encode-jpeg';
import { Cropper, type CropperProps } from './cropper';

const state = proxy<{ cropperProps?: ReturnType<typeof ref<CropperProps>> }>({});

/** Opens the cropper in the mounted `CropperHost`. Resolves to undefined if it is cancelled. */
export function requestCrop(props: Omit<CropperProps, 'onFinish'>): Promise<CropArea | undefined> {
  return new Promise((resolve) => {
    state.cropperProps = ref<CropperProps>({
      ...props,
      onFinish(area) {
        state.cropperProps = undefined;
        resolve(area);
      },
    });
  });
}

export function CropperHost() {
  const { cropperProps } = useSnapshot(state);
  // The browser's back button can leave the screen in the middle of a crop.
  useEffect(() => () => state.cropperProps?.onFinish(), []);
  return cropperProps && <Cropper {...cropperProps} />;
}
