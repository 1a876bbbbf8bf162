import { createServerTransport } from "../../../apps/mobile/src/platform/transport/createServerTransport";
import type { TestClient } from "../server/TestClient";
import { TestPhone } from "./TestPhone";

/** A phone on the real server, signed in as the user of `client`, after its first pull. */
export async function signInPhone(client: TestClient) {
  const phone = new TestPhone(createServerTransport(client.serverUrl));
  await phone.runtime.signIn({ email: client.user.email, password: client.password });
  await phone.sync();
  return phone;
}
