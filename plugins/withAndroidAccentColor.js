const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function assignColor(value) {
  return (config) => {
    config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value });
    return config;
  };
}

function assignThemeAttribute(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/**
 * Colors Android's date and time dialogs and its text selection handles. The date picker's own plugin would force a
 * light dialog in the dark theme.
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  const withLightColor = withAndroidColors(config, assignColor(light));
  const withBothColors = withAndroidColorsNight(withLightColor, assignColor(dark));
  return withAndroidStyles(withBothColors, assignThemeAttribute);
};
