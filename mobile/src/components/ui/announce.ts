import { AccessibilityInfo } from 'react-native';

/** Speaks on a phone. In a browser it does nothing, and `role="alert"` has the same effect. */
export const announce = (message: string) => AccessibilityInfo.announceForAccessibility(message);
