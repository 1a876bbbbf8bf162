import { once } from "node:events";
import { runProgram } from "./commands/runProgram";
import { readServerConfig } from "./config";
import { startServer } from "./startServer";

runProgram(async () => {
  const server = await startServer(readServerConfig(process.env));
  const { logger } = server.context;
  logger.info({ port: server.port }, "Listening");

  await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  logger.info("Stopping");
  await server.stop();
  logger.info("Stopped");
});
