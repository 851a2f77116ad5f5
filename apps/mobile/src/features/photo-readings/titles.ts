import type { PhotoKind } from '@fsf/contract/images';

export const PHOTO_TOOL_TITLES: Record<PhotoKind, string> = { palm: 'Palm', room: 'Room' };
