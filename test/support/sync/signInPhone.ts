import { createServerTransport } from "../../../apps/mobile/src/platform/transport/createServerTransport";
import type { TestClient } from "../server/TestClient";
import { TestPhone } from "./TestPhone";

/** A phone on the real server, signed in as the user of `client`, after its first pull. */
export async function signInPhone(
  client: TestClient,
  transport = createServerTransport(client.serverUrl),
) {
  const phone = new TestPhone(transport);
  await phone.signIn(client);
  await phone.sync();
  return phone;
}
