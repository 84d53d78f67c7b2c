import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

export interface HermesBundle {
  platform: string;
  byteCount: number;
  /** Every source file in the bundle, from its source map. */
  sourcePaths: string[];
}

const BUNDLE_DIRECTORY = "apps/mobile/dist/_expo/static/js";

/** Reads the iOS and Android bundles that `expo export --source-maps` wrote. */
export function readHermesBundles(): HermesBundle[] {
  return ["ios", "android"].map((platform) => {
    const directory = path.join(BUNDLE_DIRECTORY, platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
    if (!fileName) throw new Error(`Directory ${directory} holds no Hermes bytecode.`);
    const bundlePath = path.join(directory, fileName);
    const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
    return { platform, byteCount: statSync(bundlePath).size, sourcePaths: sourceMap.sources };
  });
}
