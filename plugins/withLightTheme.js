const {withAndroidStyles} = require('expo/config-plugins');

/**
 * Android's template follows the system into dark mode, and starts on a
 * placeholder logo. The app is white throughout.
 */
module.exports = config =>
  withAndroidStyles(config, mod => {
    for (const style of mod.modResults.resources.style) {
      style.$.parent = style.$.parent.replace('DayNight', 'Light');
      for (const item of style.item) {
        if (item.$.name === 'android:windowBackground') {
          item._ = '@android:color/white';
        }
      }
    }
    return mod;
  });
