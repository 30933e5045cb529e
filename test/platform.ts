import { Platform } from 'react-native';

/** Defines the tests of `defineTests` only in the Jest project of `platform`. */
export function describePlatform(platform: 'android' | 'ios', defineTests: () => void) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}

export function setAndroidApiLevel(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
