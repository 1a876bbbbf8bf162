import { randomUUID } from "node:crypto";
import { pullResponseSchema, pushResponseSchema } from "@meterway/domain";
import type { SignInResponse, User } from "@meterway/domain";
import supertest from "supertest";

type Method = "get" | "post" | "put" | "delete";

/** A signed-in user who calls the API directly. */
export class TestClient {
  serverUrl: string;
  user: User;
  password: string;
  accessToken: string;
  refreshToken: string;

  constructor(serverUrl: string, session: Omit<SignInResponse, "company">, password: string) {
    this.serverUrl = serverUrl;
    this.user = session.user;
    this.password = password;
    this.accessToken = session.accessToken;
    this.refreshToken = session.refreshToken;
  }

  static async signIn(serverUrl: string, email: string, password: string) {
    const response = await supertest(serverUrl)
      .post("/auth/login")
      .send({ email, password })
      .expect(200);
    return new TestClient(serverUrl, response.body, password);
  }

  /** The same session, on another server of the same database. */
  copyToServer(serverUrl: string) {
    return new TestClient(serverUrl, this, this.password);
  }

  /** The same user on a second phone. */
  addSession() {
    return TestClient.signIn(this.serverUrl, this.user.email, this.password);
  }

  sendRequest(method: Method, path: string) {
    return supertest(this.serverUrl)[method](path).auth(this.accessToken, { type: "bearer" });
  }

  /** Needed after the server's clock has moved past the access token's lifetime. */
  async refreshAccessToken() {
    const response = await supertest(this.serverUrl)
      .post("/auth/refresh")
      .send({ refreshToken: this.refreshToken })
      .expect(200);
    this.accessToken = response.body.accessToken;
  }

  /** An item's `id` defaults to a new one, and its `op` to upsert. */
  async pushItems(...items: object[]) {
    const response = await this.sendRequest("post", "/sync/push")
      .send({ items: items.map((item) => ({ id: randomUUID(), op: "upsert", ...item })) })
      .expect(200);
    return pushResponseSchema.parse(response.body);
  }

  /** Pushes set-up items, and fails unless each is applied. */
  async applyItems(...items: object[]) {
    const response = await this.pushItems(...items);
    const failure = response.results.find(({ status }) => status !== "applied");
    if (failure) {
      throw new Error(`Item was not applied: ${JSON.stringify(failure)}`);
    }
    return response;
  }

  /** Pulls one page. */
  async pullChanges(cursor?: string) {
    const response = await this.sendRequest("get", "/sync/pull")
      .query({ since: cursor })
      .expect(200);
    return pullResponseSchema.parse(response.body);
  }

  uploadMedia({
    id,
    reportId,
    kind = "photo",
    name = "photo.jpg",
    mime = "image/jpeg",
    content = Buffer.from("photo bytes"),
  }) {
    return this.sendRequest("post", "/media")
      .field({ id, reportId, kind, name })
      .attach("file", content, { filename: name, contentType: mime });
  }

  downloadMedia(mediaId: string) {
    return this.sendRequest("get", `/media/${mediaId}`).responseType("blob");
  }
}
