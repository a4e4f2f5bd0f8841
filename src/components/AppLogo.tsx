import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { COLORS } from '@/theme/colors';

const CORNER_RATIO = 0.225;
const DOORWAY_COLOR = '#A80E3E';

/** The app icon. Its colors are the same in both themes. */
export function AppLogo({ size }: { size: number }): ReactNode {
    const backgroundId = useId();
    const floorId = useId();
    const white = COLORS.dark.onArtwork;

    return (
        <View
            aria-hidden
            style={{
                width: size,
                height: size,
                borderRadius: size * CORNER_RATIO,
                overflow: 'hidden',
            }}
        >
            <Svg width={size} height={size} viewBox="0 0 1024 1024">
                <Defs>
                    <LinearGradient id={backgroundId} x1="0.3" y1="0" x2="0.7" y2="1">
                        <Stop offset="0" stopColor={COLORS.dark.accent} />
                        <Stop offset="1" stopColor={COLORS.light.accent} />
                    </LinearGradient>
                    <LinearGradient id={floorId} x1="0" y1="0" x2="0" y2="1">
                        <Stop offset="0" stopColor={white} stopOpacity={0.5} />
                        <Stop offset="1" stopColor={white} stopOpacity={0} />
                    </LinearGradient>
                </Defs>
                <Rect width="1024" height="1024" fill={`url(#${backgroundId})`} />
                <Path fill={`url(#${floorId})`} d="M328 784h368l200 240H128Z" />
                <Path
                    fill={DOORWAY_COLOR}
                    fillOpacity={0.55}
                    d="M320 784V452a192 192 0 0 1 384 0v332Z"
                />
                <Path
                    fill={white}
                    d="M244 784V452a268 268 0 0 1 536 0v332h-84V452a184 184 0 0 0-368 0v332Z"
                />
                <Path
                    fill={white}
                    d="M424 442v196c0 16 17 25 30 17l166-98c13-8 13-26 0-34L454 425c-13-8-30 1-30 17Z"
                />
            </Svg>
        </View>
    );
}
