import { listCallers } from "../auth/sessionQueries";
import type { DatabaseContext } from "../context";
import type { ClientSocket } from "./socketTypes";

/** Disconnects each socket whose session has ended, or whose user is disabled or has another role. */
export async function disconnectRevokedSockets(
  context: DatabaseContext,
  sockets: ClientSocket[],
): Promise<void> {
  if (sockets.length === 0) {
    return;
  }
  const sessionIds = sockets.map((socket) => socket.data.sessionId);
  const callers = await listCallers(context, sessionIds);
  const usersBySessionId = new Map(callers.map(({ sessionId, user }) => [sessionId, user]));
  for (const socket of sockets) {
    const user = usersBySessionId.get(socket.data.sessionId);
    if (!user?.active || user.role !== socket.data.role) {
      socket.disconnect(true);
    }
  }
}
