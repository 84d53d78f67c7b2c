/** Fails if a phone bundle contains development or test code. */
import { readHermesBundles } from "./hermesBundles.ts";

const DEVELOPMENT_SOURCE_PATTERN = /(^|\/)(dev|test|e2e)\/|\.test\.tsx?$/;

for (const { platform, byteCount, sourcePaths } of readHermesBundles()) {
  const projectPaths = sourcePaths.filter((sourcePath) => !sourcePath.includes("node_modules/"));
  if (!projectPaths.some((sourcePath) => sourcePath.endsWith("apps/mobile/index.tsx"))) {
    throw new Error(`The ${platform} source map does not list the production entry point.`);
  }
  const developmentPaths = projectPaths.filter((sourcePath) =>
    DEVELOPMENT_SOURCE_PATTERN.test(sourcePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentPaths.join(", ")}`,
    );
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, no development code`);
}
