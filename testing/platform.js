// All that the state needs of React Native, which is slow to load.
exports.Platform = { OS: "ios" };
