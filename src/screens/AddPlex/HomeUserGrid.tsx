import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import { t } from '@/localisation';
import type { PlexUser } from '@/media-servers/plex/account/users';
import { RADIUS, SPACING } from '@/theme/layout';

const AVATAR_SIZE = 88;

const Grid = styled.View`
    padding-top: ${SPACING.md}px;
    flex-direction: row;
    flex-wrap: wrap;
    justify-content: space-evenly;
    row-gap: ${SPACING.xl}px;
`;

const Cell = styled(Touchable)<{ $columnCount: number }>`
    width: ${({ $columnCount }) => Math.floor(100 / $columnCount)}%;
    min-width: ${AVATAR_SIZE + SPACING.md}px;
    align-items: center;
    gap: ${SPACING.xs}px;
`;

const LockMark = styled.View`
    position: absolute;
    right: -2px;
    bottom: -2px;
    padding: 6px;
    border: 3px solid ${({ theme }) => theme.colors.background};
    border-radius: ${RADIUS.full}px;
    background-color: ${({ theme }) => theme.colors.accent};
`;

interface HomeUserGridProps {
    users: PlexUser[];
    onSelect(user: PlexUser): void;
}

export function HomeUserGrid({ users, onSelect }: HomeUserGridProps): ReactNode {
    const columnCount = useIsLargeText() ? 2 : 3;

    return (
        <Grid>
            {users.map(user => (
                <Cell
                    key={user.id}
                    $columnCount={columnCount}
                    feedback="scale"
                    aria-label={
                        user.isPinProtected
                            ? t('addPlex.users.protectedUser', { name: user.name })
                            : user.name
                    }
                    onPress={() => onSelect(user)}
                >
                    <View>
                        <Avatar name={user.name} size={AVATAR_SIZE} />
                        {user.isPinProtected && (
                            <LockMark>
                                <Icon icon={Lock} size={14} color="onAccent" strokeWidth={2.5} />
                            </LockMark>
                        )}
                    </View>
                    <Text variant="rowTitle" align="center" numberOfLines={2}>
                        {user.name}
                    </Text>
                </Cell>
            ))}
        </Grid>
    );
}
