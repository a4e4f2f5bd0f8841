import { useNavigation } from '@react-navigation/native';
import type { Server } from '@/domain/server';
import type { RootNavigation } from '../../navigation/types';

export function useSignInAgain(): (server: Server) => void {
    const navigation = useNavigation<RootNavigation>();
    return ({ id, kind }) =>
        navigation.navigate(kind === 'plex' ? 'AddPlex' : 'AddJellyfin', { serverId: id });
}
