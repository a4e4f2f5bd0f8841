import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/EmptyState';

/** An `EmptyState` outside any navigator. It scrolls when large text overflows the screen. */
export function LaunchFailure(props: ComponentProps<typeof EmptyState>): ReactNode {
    const { top, bottom } = useSafeAreaInsets();

    return (
        <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}
        >
            <EmptyState {...props} />
        </ScrollView>
    );
}
