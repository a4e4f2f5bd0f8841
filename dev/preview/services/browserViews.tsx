import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BlurViewProps, WebViewProps } from '@/platform/components';

export function BrowserBlurView({ blurAmount, style, children }: BlurViewProps): ReactNode {
    return (
        <View style={style}>
            <div
                style={{
                    position: 'absolute',
                    inset: 0,
                    borderRadius: 'inherit',
                    backdropFilter: `blur(${blurAmount}px)`,
                }}
            />
            {children}
        </View>
    );
}

export function BrowserWebView({ source, style, onLoadEnd }: WebViewProps): ReactNode {
    return (
        <View style={[{ flex: 1 }, style]}>
            <iframe
                title="Web page"
                src={source.uri}
                onLoad={() => onLoadEnd()}
                style={{ flex: 1, border: 0 }}
            />
        </View>
    );
}
