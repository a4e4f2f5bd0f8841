import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { shallowEqual } from 'react-redux';
import type { MediaItem } from '@/domain/items';

export interface ItemReference {
    type: Exclude<MediaItem['type'], 'track'>;
    id: string;
}

function getItemRoute({ type, id }: ItemReference): { name: string; params: object } {
    switch (type) {
        case 'artist':
            return { name: 'Artist', params: { artistId: id } };
        case 'album':
            return { name: 'Album', params: { albumId: id } };
        case 'playlist':
            return { name: 'Playlist', params: { playlistId: id } };
        default:
            return { name: 'Detail', params: { itemId: id } };
    }
}

/**
 * Returns a function that shows an item's screen in the current tab. It closes the Player or
 * Now Playing first, and does not push a screen that is already on top.
 */
export function useOpenItem(): (item: ItemReference) => void {
    const container = useContext(NavigationContainerRefContext);

    return useCallback(
        item => {
            if (container?.getRootState()?.index !== 0) {
                container?.dispatch(StackActions.popTo('Tabs'));
            }
            const { name, params } = getItemRoute(item);
            const currentRoute = container?.getCurrentRoute();
            if (currentRoute?.name !== name || !shallowEqual(currentRoute.params, params)) {
                container?.dispatch(StackActions.push(name, params));
            }
        },
        [container],
    );
}
