import type { ReactNode } from 'react';

import { CollectionLoader } from '@/components/collections/collection-loader';
import { AddComicsScreen } from '@/components/collections/add-comics-screen';

export default function AddComicsRoute(): ReactNode {
  return <CollectionLoader screen={AddComicsScreen} />;
}
