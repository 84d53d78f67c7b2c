/** These scenes render once from constant props, so compiling them would only enlarge the bundle. */
const STATIC_SCENE_PATTERN = /drawing[\\/](flaws|prep[\\/](scenes|parts))[\\/]/;

function isCompiledSource(filePath) {
  return !STATIC_SCENE_PATTERN.test(filePath);
}

module.exports = {
  presets: [["babel-preset-expo", { "react-compiler": { sources: isCompiledSource } }]],
};
