import type { ReactNode } from 'react';

import { DoneComicLoader } from '@/components/comic/done-comic-loader';
import { PhotoScreen } from '@/components/comic/photo-screen';

export default function PhotoRoute(): ReactNode {
  return <DoneComicLoader screen={PhotoScreen} />;
}
