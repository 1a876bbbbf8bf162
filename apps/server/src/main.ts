import { runProgram } from "./commands/runProgram";
import { readServerConfig } from "./config";
import { startServer } from "./startServer";

runProgram(async () => {
  const server = await startServer(readServerConfig(process.env));
  const { logger } = server.context;
  // The handlers stay, because npm and a terminal can each deliver the same signal.
  const stopSignal = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  logger.info({ port: server.port }, "Listening");

  await stopSignal;
  logger.info("Stopping");
  await server.stop();
  logger.info("Stopped");
  // A connection to an unreachable phone or database would keep the process alive.
  process.exit(0);
});
