import { renewSyncEpochs } from "../companies/companyQueries";
import { runProgram } from "./runProgram";
import { runWithDatabase } from "./runWithDatabase";

runProgram(async () => {
  const companyCount = await runWithDatabase(({ pool }) => renewSyncEpochs(pool));
  console.log(`Companies with a new sync epoch: ${companyCount}`);
  console.log("Their phones will sync in full and resend their recent changes and photos.");
});
