/** Drawings render once from constant props, so compiling them would only enlarge the bundle. */
function isCompiledSource(filePath) {
  return !/[\\/]components[\\/]drawing[\\/]/.test(filePath);
}

module.exports = {
  presets: [["babel-preset-expo", { "react-compiler": { sources: isCompiledSource } }]],
};
