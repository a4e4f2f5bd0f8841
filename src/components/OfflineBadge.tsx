import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { t } from '@/localisation';
import { Badge } from './Badge';

export function OfflineBadge({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
    return <Badge icon={CloudOff} label={t('common.offline')} style={style} />;
}
