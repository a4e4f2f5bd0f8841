import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { PlayerParams, RootNavigation } from '../../navigation/types';

export function usePlayVideo(): (params: PlayerParams) => void {
    const navigation = useNavigation<RootNavigation>();

    return useCallback(params => navigation.navigate('Player', params), [navigation]);
}
