module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Drizzle's generated migration index imports each .sql file as a string.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
