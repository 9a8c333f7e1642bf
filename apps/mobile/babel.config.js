module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites Paper's barrel import into the few files that we use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
