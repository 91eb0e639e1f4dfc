import { screen } from '@testing-library/react-native';
import { Appearance, Platform } from 'react-native';

import { COLORS } from '@/constants/theme';

import { launchApp, openRoute, pressControl } from './support/app-driver';

const WALLPAPER_COLOR = '#7d5260';

jest.mock('expo-router/build/color/materialColor', () => ({
  Material3DynamicColor: () => WALLPAPER_COLOR,
}));

const SYSTEMS = Platform.select<{ name: string; version: number | string; hasPalette: boolean }[]>({
  android: [
    { name: 'Android 11', version: 30, hasPalette: false },
    { name: 'Android 12', version: 31, hasPalette: true },
  ],
  default: [{ name: 'iOS', version: '31', hasPalette: false }],
});

describe.each(SYSTEMS)('on $name', ({ version, hasPalette }) => {
  beforeEach(() => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  });

  test(`Settings ${hasPalette ? 'offers' : 'omits'} wallpaper colours`, async () => {
    await launchApp();

    await openRoute('/settings');

    const switches = screen.queryAllByRole('switch', { name: 'Wallpaper colours' });
    expect(switches).toHaveLength(hasPalette ? 1 : 0);
  });

  test(`the wallpaper setting is ${hasPalette ? 'applied' : 'ignored'}`, async () => {
    await launchApp({ settings: { dynamicColor: true } });

    expect(screen.getByRole('heading', { name: 'Library' })).toHaveStyle({
      color: hasPalette ? WALLPAPER_COLOR : COLORS.light.text,
    });
  });
});

test('the theme is passed to the system, for the keyboard and the pickers', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchApp();
  await openRoute('/settings');

  await pressControl('Theme');
  await pressControl('Dark', 'radio');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
