import { isOfficeRole } from "@meterway/domain";
import type { ErrorDetails } from "@meterway/domain";
import { ACCESS_POLICIES, authenticateToken, authorizeCaller } from "../auth/authentication";
import { findCallerBySessionId } from "../auth/sessionQueries";
import type { ServerContext } from "../context";
import { logServerFailure, toCodedError } from "../http/errorHandler";
import { recordPosition } from "../positions/positions";
import { getOfficeRoom, getUserRoom } from "./socketTypes";
import type { ClientSocket } from "./socketTypes";

function describeFailure(context: ServerContext, error: unknown): ErrorDetails {
  logServerFailure(context.logger, error);
  return toCodedError(error).toDetails();
}

async function authenticateSocket(context: ServerContext, socket: ClientSocket): Promise<void> {
  const token: unknown = socket.handshake.auth.token;
  const { sessionId, user } = await authenticateToken(
    context,
    typeof token === "string" ? token : "",
    ACCESS_POLICIES.activeUser,
  );
  socket.data = { sessionId, userId: user.id, companyId: user.companyId, role: user.role };
}

async function handlePosition(
  context: ServerContext,
  socket: ClientSocket,
  input: unknown,
): Promise<{ error?: ErrorDetails }> {
  try {
    const session = await findCallerBySessionId(context, socket.data.sessionId);
    const caller = authorizeCaller(session, ACCESS_POLICIES.technician, context.getNow());
    await recordPosition(context, caller, input);
    return {};
  } catch (error) {
    return { error: describeFailure(context, error) };
  }
}

/** A client connects with `auth: { token }`. A refusal is a `connect_error` whose `data` is `{ code, message }`. */
export function registerSocketHandlers(context: ServerContext): void {
  const { socketServer } = context.realtime;

  socketServer.use((socket, next) => {
    authenticateSocket(context, socket).then(
      () => next(),
      (error: unknown) => {
        const details = describeFailure(context, error);
        next(Object.assign(new Error(details.code), { data: details }));
      },
    );
  });

  socketServer.on("connection", (socket) => {
    const { userId, companyId, role } = socket.data;
    void socket.join(getUserRoom(userId));
    if (isOfficeRole(role)) {
      void socket.join(getOfficeRoom(companyId));
    }
    socket.on("position", async (input, acknowledge) => {
      const reply = await handlePosition(context, socket, input);
      if (typeof acknowledge === "function") {
        acknowledge(reply);
      }
    });
  });
}
