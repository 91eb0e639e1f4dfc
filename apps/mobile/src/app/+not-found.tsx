import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/problem-screens';

export default function NotFoundRoute(): ReactNode {
  return <NotFoundScreen subject="Page" />;
}
