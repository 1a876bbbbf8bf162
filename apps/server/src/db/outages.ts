import { z } from "zod";

/** Node's network errors, and the SQLSTATEs of a failed connection, a shutdown and too many clients. */
const OUTAGE_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|08...|57P0.|53300|25P03)$/;
const OUTAGE_SYSCALLS = ["connect", "getaddrinfo"];

/** pg gives its own connection errors no code. */
const OUTAGE_MESSAGE_PATTERN =
  /^Connection terminated|^timeout (expired|exceeded when trying to connect)|is not queryable$/;

const errorSchema = z.object({
  code: z.string().default(""),
  syscall: z.string().default(""),
  message: z.string(),
});

/** Whether `error` means that PostgreSQL is unreachable, so that the same request can succeed later. */
export function isDatabaseOutage(error: unknown): boolean {
  const details = errorSchema.safeParse(error).data;
  return (
    details !== undefined &&
    (OUTAGE_CODE_PATTERN.test(details.code) ||
      OUTAGE_SYSCALLS.includes(details.syscall) ||
      OUTAGE_MESSAGE_PATTERN.test(details.message))
  );
}
