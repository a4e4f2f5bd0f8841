import FastImage from '@d11/react-native-fast-image';
import type { ReactNode } from 'react';
import type { ImageProps } from '../../components';

export function NativeImage(props: ImageProps): ReactNode {
    return <FastImage {...props} />;
}
