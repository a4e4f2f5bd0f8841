import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings, settingsChanged, type Settings } from '@/store/settings';

export function useSettings(): [Settings, (change: Partial<Settings>) => void] {
    const dispatch = useAppDispatch();
    return [useAppSelector(selectSettings), change => dispatch(settingsChanged(change))];
}
