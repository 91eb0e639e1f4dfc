import { useWindowDimensions } from 'react-native';

import { getGridColumnCount, getNavigationKind, type NavigationKind } from '@/constants/layout';

export function useNavigationKind(): NavigationKind {
  return getNavigationKind(useWindowDimensions().width);
}

export function useGridColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return getGridColumnCount(width, fontScale);
}
