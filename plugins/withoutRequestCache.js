const {withAppDelegate} = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions [^{]*\{\n/;
const NO_CACHE =
  '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)\n';

/**
 * On iOS, Expo's `fetch` would keep place searches in the system's disk cache.
 * Tiles have a cache of their own.
 */
module.exports = config =>
  withAppDelegate(config, mod => {
    mod.modResults.contents = mod.modResults.contents
      .replace(NO_CACHE, '')
      .replace(LAUNCH, `$&${NO_CACHE}`);
    return mod;
  });
