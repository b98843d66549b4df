module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where a lazily loaded screen has to be required.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
})
