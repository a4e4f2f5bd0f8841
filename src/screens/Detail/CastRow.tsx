import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Avatar } from '@/components/Avatar';
import { Carousel } from '@/components/Carousel';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import type { ItemDetail } from '@/domain/items';
import { t } from '@/localisation';
import { getPeople } from './detailText';

const Person = styled.View<{ $width: number }>`
    width: ${({ $width }) => $width}px;
    margin: 0 -5px;
    align-items: center;
`;

const Name = styled(Text)`
    margin: 6px 0 1px;
`;

export function CastRow({ detail }: { detail: ItemDetail }): ReactNode {
    const width = useIsLargeText() ? 140 : 88;
    const people = getPeople(detail);

    if (people.length === 0) {
        return null;
    }

    return (
        <View>
            <SectionHeader title={t('detail.cast')} />
            <Carousel
                items={people}
                getKey={(_person, index) => String(index)}
                renderItem={({ name, role, photoPath }) => (
                    <Person accessible $width={width}>
                        <Avatar name={name} photoPath={photoPath} size={68} />
                        <Name variant="caption" weight="medium" align="center" numberOfLines={2}>
                            {name}
                        </Name>
                        <Text
                            variant="caption"
                            color="textSecondary"
                            align="center"
                            numberOfLines={2}
                        >
                            {role}
                        </Text>
                    </Person>
                )}
            />
        </View>
    );
}
