// Read by Jest. Metro applies the same preset to each Expo entry by itself.
module.exports = { presets: ['babel-preset-expo'] };
