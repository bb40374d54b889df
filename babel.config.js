// react-hook-form changes its values and errors in place, so compiled editors would show old ones.
const NOT_COMPILED = /node_modules|views[\\/]editor[\\/]/;

module.exports = {
  presets: [
    ["babel-preset-expo", { "react-compiler": { sources: (file) => !NOT_COMPILED.test(file) } }],
  ],
};
