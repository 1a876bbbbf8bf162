import { parseArgs } from "node:util";
import { createTextSchema, emailSchema, MAX_NAME_LENGTH, parseInput } from "@meterway/domain";
import { z } from "zod";
import { createCompany } from "../companies/createCompany";
import { resolveTimeZone } from "../companies/timeZones";
import { runProgram } from "./runProgram";
import { runWithDatabase } from "./runWithDatabase";

const optionsSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1),
  "time-zone": z.string().trim(),
  "admin-name": createTextSchema(MAX_NAME_LENGTH).min(1),
  "admin-email": emailSchema,
});

runProgram(async () => {
  const { values } = parseArgs({
    options: {
      name: { type: "string" },
      "time-zone": { type: "string" },
      "admin-name": { type: "string" },
      "admin-email": { type: "string" },
    },
  });
  const options = parseInput(optionsSchema, values);

  const { user, temporaryPassword } = await runWithDatabase(async (context) =>
    createCompany(context, {
      name: options.name,
      timeZone: await resolveTimeZone(context.pool, options["time-zone"]),
      admin: { displayName: options["admin-name"], email: options["admin-email"] },
    }),
  );
  console.log(`Created ${options.name} with admin ${user.email}.`);
  console.log(`Temporary password: ${temporaryPassword}`);
});
