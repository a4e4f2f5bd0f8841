import { render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: () => null }));

const PAGE_URL = 'http://127.0.0.1/auth';

function renderWebView({ isNavigationAllowed = true } = {}) {
    const onError = jest.fn();
    const onNavigation = jest.fn(() => isNavigationAllowed);
    render(
        <NativeWebView
            source={{ uri: PAGE_URL }}
            onLoadEnd={jest.fn()}
            onError={onError}
            onShouldStartLoadWithRequest={onNavigation}
        />,
    );
    return { onError, onNavigation, libraryProps: screen.UNSAFE_getByType(WebView).props };
}

it('keeps no cookies', () => {
    expect(renderWebView().libraryProps.incognito).toBe(true);
});

it.each(['onError', 'onHttpError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
    'reports %s as an error',
    eventName => {
        const { onError, libraryProps } = renderWebView();

        libraryProps[eventName]({ nativeEvent: {} });

        expect(onError).toHaveBeenCalledTimes(1);
    },
);

it.each([
    [true, false],
    [undefined, false],
    [false, true],
])('with isTopFrame %s, allows a blocked URL: %s', (isTopFrame, expected) => {
    const { libraryProps } = renderWebView({ isNavigationAllowed: false });

    expect(libraryProps.onShouldStartLoadWithRequest({ url: PAGE_URL, isTopFrame })).toBe(expected);
});

it('asks the caller about a popup', () => {
    const { onNavigation, libraryProps } = renderWebView({ isNavigationAllowed: false });

    libraryProps.onOpenWindow({ nativeEvent: { targetUrl: PAGE_URL } });

    expect(onNavigation).toHaveBeenCalledWith({ url: PAGE_URL });
});

it('reports an allowed popup as an error', () => {
    const { onError, libraryProps } = renderWebView();

    libraryProps.onOpenWindow({ nativeEvent: { targetUrl: PAGE_URL } });

    expect(onError).toHaveBeenCalledTimes(1);
});
