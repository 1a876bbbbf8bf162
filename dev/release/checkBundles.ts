import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import { DEMO_PASSWORD } from "../demo/logins";
import { STAFF } from "../demo/staff";
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from "../launcher/paths";

const ENTRY_MODULE = "apps/mobile/index.ts";
const DEVELOPMENT_MODULE_PATTERN = /^(dev|test|bench)\//;
const DEMO_TEXTS = [DEMO_PASSWORD, ...STAFF.map(({ email }) => email)];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Returns paths relative to the repository. Metro writes them absolute, or with a leading slash. */
function listModulePaths(bundlePath: string): string[] {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")));
  return sources.map((source) => source.replace(`${ROOT_DIRECTORY}/`, "").replace(/^\//, ""));
}

/** Throws if the platform's exported bundle holds development code or a demo login. */
function checkBundle(exportDirectory: string, platform: string): void {
  const bundleDirectory = path.join(exportDirectory, "_expo/static/js", platform);
  const bundlePaths = readdirSync(bundleDirectory)
    .filter((fileName) => !fileName.endsWith(".map"))
    .map((fileName) => path.join(bundleDirectory, fileName));
  const modulePaths = bundlePaths.flatMap(listModulePaths);
  if (!modulePaths.includes(ENTRY_MODULE)) {
    throw new Error(`No source map in ${bundleDirectory} lists ${ENTRY_MODULE}`);
  }

  const content = Buffer.concat(bundlePaths.map((bundlePath) => readFileSync(bundlePath)));
  const findings = [
    ...modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
    ...DEMO_TEXTS.filter((text) => content.includes(text)),
  ];
  if (findings.length > 0) {
    throw new Error(`The ${platform} bundle contains ${findings.join(", ")}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, no development code, no demo login`);
}

for (const platform of ["android", "ios"]) {
  checkBundle(process.argv[2] ?? path.join(OUTPUT_DIRECTORY, "release"), platform);
}
