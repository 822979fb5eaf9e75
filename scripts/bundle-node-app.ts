import { readFileSync } from "node:fs";
import { build } from "esbuild";
import { z } from "zod";

// Bundles the entry points in the arguments into dist/ of the current workspace.
const manifestSchema = z.object({ dependencies: z.record(z.string(), z.string()) });
const { dependencies } = manifestSchema.parse(JSON.parse(readFileSync("package.json", "utf8")));

await build({
  entryPoints: process.argv.slice(2),
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  logLevel: "info",
  // Workspace packages are TypeScript source, so only they are inlined.
  external: Object.keys(dependencies).filter((name) => !name.startsWith("@innlatch/")),
});
