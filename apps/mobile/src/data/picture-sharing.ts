import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import { useClient } from './client-context';

/** Returns the props of a `ShareButton`. `baseName` is the file's name without its extension. */
export function usePictureSharing(baseName: string) {
  const { sharing } = useClient().device;
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (view: RefObject<View | null>) => sharing.shareViewImage(view, `${baseName}.png`),
  });
  return { onShare: mutate, isSharing: isPending, hasFailed: isError };
}
