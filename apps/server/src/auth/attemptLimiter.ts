import { createHash } from "node:crypto";
import { CodedError } from "@meterway/domain";
import type { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

const WINDOW_SECONDS = 15 * 60;

/** Failed password checks per window. Successes do not count, so an office can share one address. */
export const MAX_FAILURE_COUNTS = { address: 300, accountAndAddress: 10, account: 100 };

interface Attempt {
  email: string;
  address: string;
}

/** Runs `checkPassword`, which rejects on a wrong password, unless the attempt is over a limit. */
export type AttemptLimiter = <Result>(
  attempt: Attempt,
  checkPassword: () => Promise<Result>,
) => Promise<Result>;

/** The counts are in PostgreSQL, so all servers share them. */
function createCounter(pool: Pool, name: keyof typeof MAX_FAILURE_COUNTS): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: MAX_FAILURE_COUNTS[name],
    duration: WINDOW_SECONDS,
  });
}

function hashKey(key: string): string {
  return createHash("sha256").update(key).digest("base64url");
}

async function consumeAttempt(counter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await counter.consume(key);
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      const waitSeconds = Math.ceil(error.msBeforeNext / 1000);
      throw new CodedError("rate_limited", `Too many failed attempts; retry in ${waitSeconds} s`);
    }
    throw error;
  }
}

export function createAttemptLimiter(pool: Pool): AttemptLimiter {
  const addressCounter = createCounter(pool, "address");
  const pairCounter = createCounter(pool, "accountAndAddress");
  const accountCounter = createCounter(pool, "account");

  return async ({ email, address }, checkPassword) => {
    // The narrowest limit comes first, so one blocked phone uses up neither of the wider ones.
    const counts: [RateLimiterPostgres, string][] = [
      [pairCounter, hashKey(`${address} ${email}`)],
      [addressCounter, hashKey(address)],
      [accountCounter, hashKey(email)],
    ];
    // Counting before the check keeps parallel guesses within the limit.
    for (const [counter, key] of counts) {
      await consumeAttempt(counter, key);
    }
    const result = await checkPassword();
    await Promise.all(counts.map(([counter, key]) => counter.reward(key)));
    return result;
  };
}
