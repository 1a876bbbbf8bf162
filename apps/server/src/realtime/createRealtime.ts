import type { Position } from "@meterway/domain";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool } from "pg";
import type { Logger } from "pino";
import { Server } from "socket.io";
import type { DatabaseContext } from "../context";
import { createAdapterPool } from "./adapterPool";
import { disconnectRevokedSockets } from "./socketRevalidation";
import { getOfficeRoom, getUserRoom } from "./socketTypes";
import type { ClientSocket, SocketServer } from "./socketTypes";

const MAX_MESSAGE_BYTES = 4096;

/** Catches revocations that no server announced, such as a password reset on the command line. */
const REVALIDATION_INTERVAL_MS = 30_000;

export interface Realtime {
  socketServer: SocketServer;
  /** Sends `job:changed` once to each of `userIds` and to the company's office. */
  announceChange(companyId: string, userIds: string[]): void;
  announcePosition(companyId: string, position: Position): void;
  announceShiftEnd(companyId: string, userId: string): void;
  /** Disconnects, on every server, the user's sockets that have lost access. */
  revalidateSockets(userId: string): Promise<void>;
  close(): Promise<void>;
}

export function createRealtime(
  context: DatabaseContext,
  databaseUrl: string,
  logger: Logger,
): Realtime {
  const adapterPool = createAdapterPool(databaseUrl, logger, () => void recoverMissedEvents());
  const logFailure = (error: unknown): void =>
    logger.warn({ reason: String(error) }, "Realtime failure");
  const socketServer: SocketServer = new Server({
    adapter: createAdapter(adapterPool as Pool, { errorHandler: logFailure }),
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    serveClient: false,
  });

  function revalidateLocalSockets(isSelected: (socket: ClientSocket) => boolean): Promise<void> {
    const sockets = [...socketServer.sockets.sockets.values()].filter(isSelected);
    return disconnectRevokedSockets(context, sockets).catch(logFailure);
  }

  function revalidateUserSockets(userId: string): Promise<void> {
    return revalidateLocalSockets((socket) => socket.data.userId === userId);
  }

  /** What other servers announced while the LISTEN connection was down is lost. */
  async function recoverMissedEvents(): Promise<void> {
    await revalidateLocalSockets(() => true);
    socketServer.local.emit("job:changed");
  }

  socketServer.on("access:changed", (userId) => void revalidateUserSockets(userId));
  const timer = setInterval(
    () => void revalidateLocalSockets(() => true),
    REVALIDATION_INTERVAL_MS,
  );

  return {
    socketServer,
    announceChange(companyId, userIds) {
      socketServer.to([getOfficeRoom(companyId), ...userIds.map(getUserRoom)]).emit("job:changed");
    },
    announcePosition(companyId, position) {
      socketServer.to(getOfficeRoom(companyId)).emit("position:update", position);
    },
    announceShiftEnd(companyId, userId) {
      socketServer.to(getOfficeRoom(companyId)).emit("position:remove", { userId });
    },
    revalidateSockets(userId) {
      socketServer.serverSideEmit("access:changed", userId);
      return revalidateUserSockets(userId);
    },
    async close() {
      clearInterval(timer);
      await socketServer.close();
      await adapterPool.end();
    },
  };
}
