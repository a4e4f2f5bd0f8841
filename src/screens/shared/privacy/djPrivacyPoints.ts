import Route from 'lucide-react-native/icons/route';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { t } from '@/localisation';
import type { PrivacyPoint } from './PrivacyPoints';

export const DJ_PRIVACY_POINTS: PrivacyPoint[] = [
    {
        icon: Send,
        color: 'accent',
        title: t('dj.privacy.sent.title'),
        text: t('dj.privacy.sent.text'),
    },
    {
        icon: ShieldCheck,
        color: 'success',
        title: t('dj.privacy.neverSent.title'),
        text: t('dj.privacy.neverSent.text'),
    },
    {
        icon: Route,
        color: 'textSecondary',
        title: t('dj.privacy.destination.title'),
        text: t('dj.privacy.destination.text'),
    },
];
