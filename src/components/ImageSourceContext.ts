import { createContext } from 'react';
import type { ImagePath } from '@/domain/items';
import type { ImageSource } from '@/platform/components';

export type GetImageSource = (path: ImagePath, widthPx: number) => ImageSource;

/** The function changes identity when the server connection becomes verified or unverified. */
export const ImageSourceContext = createContext<GetImageSource | null>(null);
