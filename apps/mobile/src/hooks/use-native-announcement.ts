import { useEffect } from 'react';
import { Platform } from 'react-native';

import { announceText } from '@/lib/announce';

/** Announces each new `text` on a phone, where the roles `alert` and `log` are silent. */
export function useNativeAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'web' && text) announceText(text);
  }, [text]);
}
