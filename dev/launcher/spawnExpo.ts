import { spawn } from "node:child_process";
import type { ChildProcess } from "node:child_process";

/** Runs the Expo CLI with no prompt, no internet access and no browser window. */
export function spawnExpo(
  projectDirectory: string,
  cliArguments: string[],
  environment: Record<string, string>,
): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], {
    cwd: projectDirectory,
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      BROWSER: "none",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      // Otherwise Expo downloads its debugger and advertises itself over Bonjour.
      EXPO_UNSTABLE_HEADLESS: "1",
      ...environment,
    },
  });
}
