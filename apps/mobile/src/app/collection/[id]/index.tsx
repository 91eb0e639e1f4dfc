import type { ReactNode } from 'react';

import { CollectionLoader } from '@/components/collections/collection-loader';
import { CollectionScreen } from '@/components/collections/collection-screen';

export default function CollectionRoute(): ReactNode {
  return <CollectionLoader screen={CollectionScreen} />;
}
