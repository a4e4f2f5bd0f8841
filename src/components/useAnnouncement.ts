import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `message`. iOS has no live regions; on Android `aria-live` does this. */
export function useAnnouncement(message: string): void {
    useEffect(() => {
        if (Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}
