import type { PrivacyPoint } from './PrivacyPoints';

export const DJ_PRIVACY_POINTS: PrivacyPoint[] = [];
