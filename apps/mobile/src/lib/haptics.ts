import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

/** Plays a light tap on a phone, unless the system asks for less motion. */
export async function playLightHaptic(): Promise<void> {
  if (Platform.OS === 'web' || (await AccessibilityInfo.isReduceMotionEnabled())) return;
  await impactAsync(ImpactFeedbackStyle.Light);
}
