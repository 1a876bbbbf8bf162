import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request as createRequest } from "node:http";
import { json } from "node:stream/consumers";
import supertest from "supertest";
import type { TestClient } from "./TestClient";
import { buildReportItem } from "./testCompany";
import type { TestCompany } from "./testCompany";

/** The status, and the error code if there is one: "200" or "403 forbidden". */
export async function getOutcome(request: PromiseLike<{ status?: number; body }>) {
  const { status, body } = await request;
  return [status, body.error?.code].filter(Boolean).join(" ");
}

export function sendSignIn(serverUrl: string, email: string, password: string) {
  return supertest(serverUrl).post("/auth/login").send({ email, password });
}

export function sendRefresh({ serverUrl, refreshToken }: TestClient) {
  return supertest(serverUrl).post("/auth/refresh").send({ refreshToken });
}

export function buildUserEdit({ user }: TestClient, payload: object) {
  return { entity: "user", entityId: user.id, payload };
}

export function buildJobEdit(job: { id: string }, payload: object, previousValues?: unknown) {
  return { entity: "job", entityId: job.id, payload, previousValues };
}

export function disableUser(company: TestCompany, client: TestClient) {
  return company.admin.applyItems(buildUserEdit(client, { active: false }));
}

export function revokeSessions(company: TestCompany, { user }: TestClient) {
  return company.admin.sendRequest("delete", `/users/${user.id}/sessions`).expect(204);
}

export function setOnShift(technician: TestClient, onShift: boolean) {
  return technician.sendRequest("put", "/shift").send({ onShift }).expect(204);
}

/** Closes a new job with a report that lists one file, and returns the fields of its upload. */
export async function addPendingMedia(
  company: TestCompany,
  { kind = "photo", author = company.technician } = {},
) {
  const id = randomUUID();
  const job = await company.addJob();
  const item = buildReportItem(job, { [kind === "photo" ? "photoIds" : "attachmentIds"]: [id] });
  await author.applyItems(item);
  return { id, kind, reportId: item.entityId, job };
}

/** Sends all but the last bytes of a POST, once the server has begun to handle it. */
export async function startPartialRequest(
  client: TestClient,
  { path, body, contentType = "application/json", contentLength = body.length },
) {
  const WITHHELD_BYTE_COUNT = 2;
  const request = createRequest(client.serverUrl + path, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${client.accessToken}`,
      "Content-Length": contentLength,
      "Content-Type": contentType,
      Expect: "100-continue",
    },
  });
  const response = once(request, "response").then(
    async ([message]) => ({ status: message.statusCode, body: await json(message) }),
    (error) => ({ body: { error } }),
  );
  await once(request, "continue");
  request.write(body.subarray(0, -WITHHELD_BYTE_COUNT));
  return {
    response,
    abort: () => request.destroy(),
    finish() {
      request.end(body.subarray(-WITHHELD_BYTE_COUNT));
      return response;
    },
  };
}

export function startPartialPush(client: TestClient, item: object) {
  const items = [{ id: randomUUID(), op: "upsert", ...item }];
  const body = Buffer.from(JSON.stringify({ items }));
  return startPartialRequest(client, { path: "/sync/push", body });
}

/** Starts an upload whose file part never ends. */
export function startPartialUpload(client: TestClient) {
  const header = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
  return startPartialRequest(client, {
    path: "/media",
    body: Buffer.from(header + "a".repeat(100_000)),
    contentType: "multipart/form-data; boundary=x",
  });
}
