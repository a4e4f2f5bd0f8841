import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { PixelRatio, Text } from 'react-native';
import type { ImageSource } from '@/platform/components';
import { PlatformContext } from '@/platform/PlatformContext';
import { createFakePlatform } from '../../test/fakes/createFakePlatform';
import { getImageSources } from '../../test/fakes/fakeViews';
import { ImageSourceContext, type GetImageSource } from './ImageSourceContext';
import { ServerImage } from './ServerImage';

const platform = createFakePlatform();

function createSourceGetter(cache: ImageSource['cache']): GetImageSource {
    return (path, widthPx) => ({ uri: `${path}?width=${widthPx}`, headers: {}, cache });
}

const getUnverifiedSource = createSourceGetter('cacheOnly');
const getVerifiedSource = createSourceGetter('immutable');

function createImage(getSource: GetImageSource, path = '/poster'): ReactElement {
    return (
        <PlatformContext value={platform}>
            <ImageSourceContext value={getSource}>
                <ServerImage path={path} width={100} fallback={<Text>Fallback</Text>} />
            </ImageSourceContext>
        </PlatformContext>
    );
}

function fireImageEvent(name: 'load' | 'error'): void {
    fireEvent(screen.getByTestId('image', { includeHiddenElements: true }), name, {
        nativeEvent: { width: 200, height: 300 },
    });
}

it('requests the shown width in pixels', () => {
    render(createImage(getVerifiedSource));

    expect(getImageSources()).toMatchObject([{ uri: `/poster?width=${100 * PixelRatio.get()}` }]);
});

it('shows the fallback when the image fails', () => {
    render(createImage(getVerifiedSource));

    fireImageEvent('error');

    expect(screen.getByText('Fallback')).toBeOnTheScreen();
});

it('keeps the source of a loaded image when the connection changes', () => {
    render(createImage(getVerifiedSource));
    fireImageEvent('load');

    screen.rerender(createImage(getUnverifiedSource));

    expect(getImageSources()).toMatchObject([{ cache: 'immutable' }]);
});

it('tries a failed image again when the connection changes', () => {
    render(createImage(getUnverifiedSource));
    fireImageEvent('error');

    screen.rerender(createImage(getVerifiedSource));

    expect(getImageSources()).toMatchObject([{ cache: 'immutable' }]);
});

it("drops the previous item's image when its cell is recycled", () => {
    render(createImage(getVerifiedSource, '/first'));
    fireImageEvent('load');

    screen.rerender(createImage(getVerifiedSource, '/second'));

    expect(getImageSources()).toMatchObject([{ uri: expect.stringContaining('/second') }]);
});
