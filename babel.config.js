module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    production: {
      // Bundles only the Paper components that are imported.
      plugins: [
        ['react-native-paper/babel', { mappings: require.resolve('./scripts/paperMappings') }],
      ],
    },
  },
};
