import type { ReactNode } from 'react';

import { DoneComicLoader } from '@/components/comic/done-comic-loader';
import { EditScreen } from '@/components/edit/edit-screen';

export default function EditRoute(): ReactNode {
  return <DoneComicLoader screen={EditScreen} />;
}
