import { useValue } from '@legendapp/state/react';
import type { Settings } from '@spinetick/core';
import Coins from 'lucide-react-native/icons/coins';
import Palette from 'lucide-react-native/icons/palette';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { presentMenu } from '@/components/ui/sheet';
import { settings$, updateSettings } from '@/data/stores/settings';
import { useStats } from '@/hooks/use-stats';
import { hasWallpaperColors } from '@/lib/wallpaper-colors';

import { CURRENCY_NAMES, presentCurrencyMenu } from './currency-menu';

const THEMES: Settings['theme'][] = ['system', 'light', 'dark'];
const THEME_NAMES: Record<Settings['theme'], string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

function presentThemeMenu(): void {
  presentMenu(
    'Theme',
    THEMES.map((theme) => ({
      role: 'radio',
      label: THEME_NAMES[theme],
      checked: theme === settings$.theme.peek(),
      onPress: () => updateSettings({ theme }),
    })),
  );
}

export function DisplaySettings(): ReactNode {
  const { theme, dynamicColor, currency } = useValue(settings$);
  const libraryStats = useStats({});

  return (
    <RowGroup title="Display">
      <ListRow
        icon={SunMoon}
        label="Theme"
        detail={THEME_NAMES[theme]}
        onPress={presentThemeMenu}
      />
      {hasWallpaperColors() && (
        <ListRow
          role="switch"
          icon={Palette}
          label="Wallpaper colours"
          detail="Match Spinetick to your wallpaper"
          checked={dynamicColor}
          onPress={() => updateSettings({ dynamicColor: !dynamicColor })}
        />
      )}
      <ListRow
        icon={Coins}
        label="Display currency"
        detail={CURRENCY_NAMES[currency]}
        onPress={() => libraryStats && presentCurrencyMenu(libraryStats)}
      />
    </RowGroup>
  );
}
