// Paper's Babel plugin has no mapping for its two themes, and an import that has no mapping
// bundles the whole library.
const paper = require('react-native-paper/lib/mappings.json');

const THEMES_PATH = 'lib/module/styles/themes';

module.exports = {
  ...paper,
  mappings: {
    ...paper.mappings,
    MD3DarkTheme: { path: THEMES_PATH, name: 'MD3DarkTheme' },
    MD3LightTheme: { path: THEMES_PATH, name: 'MD3LightTheme' },
  },
};
