import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { t } from '@/localisation';
import { LaunchFailure } from './LaunchFailure';

/** Replaces the screens after a render error. The store, and music with it, keep running. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
    override state = { hasError: false };

    static getDerivedStateFromError(): { hasError: boolean } {
        return { hasError: true };
    }

    override render(): ReactNode {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <LaunchFailure
                icon={CircleAlert}
                tone="danger"
                title={t('launch.crash.title')}
                message={t('launch.crash.message')}
                primaryAction={{
                    label: t('launch.crash.action'),
                    onPress: () => this.setState({ hasError: false }),
                }}
            />
        );
    }
}
