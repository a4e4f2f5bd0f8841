import { useEffect, useState, type ReactNode } from 'react';
import { t } from '@/localisation';
import { formatClockTime } from '@/localisation/formatDuration';
import { WaitingLine } from '../shared/sign-in/WaitingLine';

const TICK_INTERVAL_MS = 1_000;

export function ExpiryCountdown({ expiresAt }: { expiresAt: number }): ReactNode {
    const [now, setNow] = useState(Date.now);

    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);

    const time = formatClockTime(Math.max(expiresAt - now, 0));
    return <WaitingLine text={t('addPlex.code.waiting', { time })} />;
}
