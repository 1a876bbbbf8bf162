import type { ClientEvents, Role, ServerEvents } from "@meterway/domain";
import type { Server, Socket } from "socket.io";

interface InterServerEvents {
  "access:changed": (userId: string) => void;
}

/** The identity with which the socket connected. */
interface SocketData {
  sessionId: string;
  userId: string;
  companyId: string;
  role: Role;
}

export type SocketServer = Server<ClientEvents, ServerEvents, InterServerEvents, SocketData>;
export type ClientSocket = Socket<ClientEvents, ServerEvents, InterServerEvents, SocketData>;

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

/** The company's coordinators and admins. */
export function getOfficeRoom(companyId: string): string {
  return `office:${companyId}`;
}
