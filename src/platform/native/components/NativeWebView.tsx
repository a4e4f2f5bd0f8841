import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../../components';

export function NativeWebView({
    onError,
    onShouldStartLoadWithRequest,
    ...props
}: WebViewProps): ReactNode {
    // A popup has no view to open in, so one that the caller allows is a failure.
    function handlePopup(url: string): void {
        if (onShouldStartLoadWithRequest({ url })) {
            onError();
        }
    }

    return (
        <WebView
            {...props}
            incognito
            onError={() => onError()}
            onHttpError={() => onError()}
            onRenderProcessGone={() => onError()}
            onContentProcessDidTerminate={() => onError()}
            onOpenWindow={event => handlePopup(event.nativeEvent.targetUrl)}
            // iOS also asks about iframes; Android omits isTopFrame.
            onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
                isTopFrame === false || onShouldStartLoadWithRequest({ url })
            }
        />
    );
}
