import { introspectNativeConfig } from './support/expo-cli';

const { infoPlist, entitlements } = introspectNativeConfig().ios;

test('Info.plist describes the camera and photos, and no other usage', () => {
  const usageEntries = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(usageEntries)).toEqual({
    NSCameraUsageDescription:
      'Spinetick uses the camera to photograph the front covers of your comics.',
    NSPhotoLibraryUsageDescription:
      'Spinetick opens the cover photos that you pick, and no others.',
  });
});

test('the app has no entitlement', () => {
  expect(entitlements).toEqual({});
});

test('App Transport Security allows HTTP on the local network only', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});
