// Only Jest reads this file. Metro applies the same preset by default, and handles import() itself.
module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['@babel/plugin-transform-dynamic-import'],
};
