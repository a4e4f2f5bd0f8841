import { BlurView } from '@sbaiahmed1/react-native-blur';
import type { ReactNode } from 'react';
import type { BlurViewProps } from '../../components';

/** With Reduce Transparency on, the library shows this color; its default is white for both types. */
const OPAQUE_COLORS = { dark: '#000000', light: '#FFFFFF' };

export function NativeBlurView(props: BlurViewProps): ReactNode {
    return <BlurView {...props} reducedTransparencyFallbackColor={OPAQUE_COLORS[props.blurType]} />;
}
