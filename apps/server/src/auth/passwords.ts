import { randomInt } from "node:crypto";
import * as argon2 from "argon2";
import type { Account } from "./credentialQueries";

/** OWASP's recommended Argon2id parameters. */
const HASH_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** No look-alike characters, since a temporary password is read aloud or copied from a screen. */
const TEMPORARY_PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789";
const TEMPORARY_PASSWORD_TEMPLATE = "####-####-####";

export interface TemporaryPassword {
  password: string;
  passwordHash: string;
}

/** Keyboards encode an accented letter in two ways, so every password is normalized. */
export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize(), HASH_OPTIONS);
}

/** Without a `passwordHash` it takes as long as with one, so timing reveals no account. */
async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return argon2.verify(passwordHash, password.normalize());
}

/** A temporary password is pasted or typed from a message, so its case and outer spaces are ignored. */
export function verifyAccountPassword(
  account: Account | undefined,
  password: string,
): Promise<boolean> {
  const isTemporary = account?.user.hasTemporaryPassword;
  return verifyPassword(
    account?.passwordHash,
    isTemporary ? password.trim().toLowerCase() : password,
  );
}

export async function generateTemporaryPassword(): Promise<TemporaryPassword> {
  const password = TEMPORARY_PASSWORD_TEMPLATE.replace(/#/g, () =>
    TEMPORARY_PASSWORD_ALPHABET.charAt(randomInt(TEMPORARY_PASSWORD_ALPHABET.length)),
  );
  return { password, passwordHash: await hashPassword(password) };
}
