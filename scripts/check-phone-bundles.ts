import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

// Checks the output of `expo export`. The optional argument replaces the directory apps/mobile/dist.
const EXPORT_DIRECTORY = process.argv[2] ?? path.join(import.meta.dirname, "../apps/mobile/dist");
const BUNDLE_DIRECTORY = path.join(EXPORT_DIRECTORY, "_expo/static/js");
const MAX_BUNDLE_BYTES = 6_500_000;
/** Source paths are relative to the repository root. */
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|e2e|apps\/mobile\/testing|node_modules\/react-native-web)\//;
const FONT_PATTERN = /\.[ot]tf$/;
const USED_FONT_PATTERN = /\/(Inter_(400Regular|500Medium|600SemiBold|700Bold)|Ionicons)\.ttf$/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function isUnusedFont(source: string): boolean {
  return FONT_PATTERN.test(source) && !USED_FONT_PATTERN.test(source);
}

function listBundleProblems(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => !name.endsWith(".map"));
  if (fileName === undefined) {
    return [`${directory} has no bundle`];
  }
  const bundlePath = path.join(directory, fileName);
  const { size } = statSync(bundlePath);
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")));
  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source) || isUnusedFont(source))
    .map((source) => `contains ${source}`);
  if (!sources.some((source) => /^\/?apps\/mobile\/index/.test(source))) {
    problems.push("has a source map whose paths are not relative to the repository root");
  }
  if (size > MAX_BUNDLE_BYTES) {
    problems.push(`has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

const problems = ["ios", "android"].flatMap(listBundleProblems);
if (problems.length > 0) {
  console.error(problems.join("\n"));
  process.exitCode = 1;
}
