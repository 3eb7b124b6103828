import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { reportError } from '@/lib/errors/reportError';

export function playPointHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(reportError);
}
