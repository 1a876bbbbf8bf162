import { parseArgs } from "node:util";
import { emailSchema, parseInput } from "@meterway/domain";
import { z } from "zod";
import { findAccountByEmail } from "../auth/credentialQueries";
import { resetPassword } from "../auth/passwordUpdates";
import { runProgram } from "./runProgram";
import { runWithDatabase } from "./runWithDatabase";

runProgram(async () => {
  const { values } = parseArgs({ options: { email: { type: "string" } } });
  const { email } = parseInput(z.object({ email: emailSchema }), values);

  const { temporaryPassword } = await runWithDatabase(async (context) => {
    const account = await findAccountByEmail(context.pool, email);
    if (!account) {
      throw new Error(`No user has email ${email}`);
    }
    return resetPassword(context, account.user);
  });
  console.log(`Signed ${email} out everywhere.`);
  console.log(`Temporary password: ${temporaryPassword}`);
});
