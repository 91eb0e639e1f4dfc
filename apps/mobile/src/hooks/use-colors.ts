import { createContext, use } from 'react';

import { COLORS, type Colors } from '@/constants/theme';

export const ColorsContext = createContext<Colors>(COLORS.light);

export function useColors(): Colors {
  return use(ColorsContext);
}
