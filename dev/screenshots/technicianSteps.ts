import { randomUUID } from "node:crypto";
import { pushResponseSchema, signInResponseSchema } from "@meterway/domain";
import type { Page } from "@playwright/test";
import {
  closeReport,
  startNextStop,
  takePhotos,
} from "../../test/support/browser/technicianActions";
import type { DemoLogin } from "../demo/logins";
import type { TemporaryServer } from "../server/startTemporaryServer";
import { DEMO_LOGINS, expect, fillField, pressButton, signIn } from "./screenshotTest";

/** The meter of the demo technician's next stop, 18 Alder Street. */
export const NEXT_STOP_SERIAL = "21WM408817";

/** Signs in as the demo technician and waits for the first pull. */
export async function openMyDay(page: Page, url?: string): Promise<void> {
  await signIn(page, DEMO_LOGINS.technician, url);
  await page.getByText("Synced", { exact: true }).waitFor();
}

/** From a list of stops. */
export function openStop(page: Page, address: string): Promise<void> {
  return pressButton(page, new RegExp(`^Stop \\d+ · ${address}`));
}

/** From My Day, and back. */
export async function closeNextStopOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await startNextStop(page);
  await fillField(page, "Serial", NEXT_STOP_SERIAL);
  await fillField(page, "Total reading", "5042");
  await takePhotos(page, 1);
  await closeReport(page);
  await pressButton(page, "Back");
}

/** Returns the id of the open job at `address`. */
export async function findOpenJobId(
  server: TemporaryServer,
  address: string,
): Promise<string | undefined> {
  const { rows } = await server.context.pool.query<{ id: string }>(
    `SELECT jobs.id FROM jobs JOIN sites ON sites.id = site_id
    WHERE address = $1 AND status IN ('planned', 'in_progress')`,
    [address],
  );
  return rows[0]?.id;
}

/** Upserts `item` from another phone, which is signed in as `login`. */
export async function pushRemoteItem(
  { request }: Page,
  server: TemporaryServer,
  { email, password }: DemoLogin,
  item: object,
): Promise<void> {
  const session = await request.post(`${server.url}/auth/login`, { data: { email, password } });
  const { accessToken } = signInResponseSchema.parse(await session.json());
  const reply = await request.post(`${server.url}/sync/push`, {
    headers: { authorization: `Bearer ${accessToken}` },
    data: { items: [{ id: randomUUID(), op: "upsert", ...item }] },
  });
  expect(pushResponseSchema.parse(await reply.json()).results).toMatchObject([
    { status: "applied" },
  ]);
}
