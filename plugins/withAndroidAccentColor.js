const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

function createColorMod(value) {
  return (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
      name: 'colorAccent',
      value,
    });
    return modConfig;
  };
}

function addAccentToTheme(modConfig) {
  modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return modConfig;
}

/** Sets the colour of Android's native date picker, time picker and menu check marks. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addAccentToTheme],
  ]);
};
