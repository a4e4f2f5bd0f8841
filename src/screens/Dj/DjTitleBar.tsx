import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { LargeTitleBar } from '@/components/LargeTitleBar';
import { t } from '@/localisation';
import type { RootNavigation } from '../navigation/types';

export function DjTitleBar(): ReactNode {
    const navigation = useNavigation<RootNavigation>();

    return (
        <LargeTitleBar
            title={t('dj.title')}
            actions={
                <IconButton
                    icon={ShieldCheck}
                    label={t('dj.privacy.open')}
                    onPress={() => navigation.navigate('Privacy')}
                />
            }
        />
    );
}
