import { FREE_SCAN_LIMIT } from '@spinetick/core';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Tone } from '@/constants/theme';
import type { ScanState } from '@/hooks/use-scan-state';

interface ScanStateWording {
  icon: LucideIcon;
  tone: Tone;
  /** For a card or a list row. */
  caption: string;
  title: string;
  message: string;
}

export const SCAN_STATE_WORDING: Record<ScanState, ScanStateWording> = {
  analyzing: {
    icon: ScanLine,
    tone: 'primary',
    caption: 'Analyzing…',
    title: 'Analyzing…',
    message:
      'Reading the cover, checking its condition and estimating its value. You can leave; the scan keeps going.',
  },
  queued: {
    icon: Clock,
    tone: 'neutral',
    caption: 'Pending',
    title: 'Up next',
    message: 'This scan starts as soon as the one before it is done.',
  },
  paused: {
    icon: Clock,
    tone: 'neutral',
    caption: 'Pending',
    title: 'Waiting for the server',
    message: 'The server is busy or out of reach. Your photo is saved, and is sent again shortly.',
  },
  offline: {
    icon: WifiOff,
    tone: 'neutral',
    caption: 'Pending',
    title: 'No connection',
    message: 'Your photo is saved as a pending scan. It starts by itself when you are back online.',
  },
  needsPremium: {
    icon: Lock,
    tone: 'highlight',
    caption: 'Needs Premium',
    title: 'Needs Premium',
    message: 'Your free scans are used up. The photo is saved, and is analyzed once you subscribe.',
  },
  failed: {
    icon: TriangleAlert,
    tone: 'destructive',
    caption: 'Failed',
    title: 'The scan failed',
    message: 'Your photo is saved, and this didn’t count as a scan.',
  },
};

export function formatFreeScansLeft(scansLeft: number): string {
  return `${scansLeft} of ${FREE_SCAN_LIMIT} free scans left`;
}
