import { randomBytes } from "node:crypto";
import { buildCloseMutation, buildStartMutation } from "@meterway/domain";
import type { Job, ReportDraft } from "@meterway/domain";
import type { ServerTransport } from "../../../apps/mobile/src/platform/transport/ServerTransport";
import { selectDraftByJobId } from "../../../apps/mobile/src/store";
import type { RootState } from "../../../apps/mobile/src/store";
import { createAppRuntime } from "../../../apps/mobile/src/sync/createAppRuntime";
import type { AppRuntime } from "../../../apps/mobile/src/sync/createAppRuntime";
import { createCoreStandIns } from "../../../dev/standins/core/createCoreStandIns";
import type { CoreStandIns } from "../../../dev/standins/core/createCoreStandIns";
import { buildDraft } from "../builders";
import type { TestClient } from "../server/TestClient";

export const TEST_NOTIFICATION = { title: "On shift", body: "Sharing your position" };

const openPhones: TestPhone[] = [];

afterEach(() => Promise.all(openPhones.splice(0).map((phone) => phone.runtime.dispose())));

/** The app's real runtime on stand-in services. It syncs by itself only after `startTriggers`. */
export class TestPhone {
  readonly services: CoreStandIns;
  runtime: AppRuntime;

  constructor(transport: ServerTransport) {
    this.services = createCoreStandIns(transport);
    this.runtime = createAppRuntime(this.services);
    openPhones.push(this);
  }

  get workspace() {
    const session = this.runtime.getSessionState();
    if (!("workspace" in session)) {
      throw new Error(`Session status ${session.status} has no workspace`);
    }
    return session.workspace;
  }

  get commands() {
    return this.workspace.commands;
  }

  get state() {
    return this.workspace.store.getState();
  }

  signIn({ user, password }: TestClient) {
    return this.runtime.signIn({ email: user.email, password });
  }

  /** Runs push, pull and the uploads that are due. */
  sync() {
    return this.runtime.runBackgroundSync();
  }

  async restartApp() {
    await this.runtime.dispose();
    this.runtime = createAppRuntime(this.services);
    await this.runtime.waitUntilReady();
  }

  waitUntil(isMet: (state: RootState) => unknown) {
    const { store } = this.workspace;
    return new Promise<void>((resolve) => {
      const checkState = () => isMet(store.getState()) && resolve();
      store.subscribe(checkState);
      checkState();
    });
  }

  startJob(job: Job) {
    return this.commands.submitMutations([buildStartMutation(job)]);
  }

  /** Returns the stored draft. */
  async addPhoto(draft: ReportDraft, bytes: Uint8Array = randomBytes(64)) {
    await this.commands.addDraftMedia(
      draft,
      "photo",
      this.services.files.createTemporaryFile(bytes),
    );
    return selectDraftByJobId(this.state, draft.jobId);
  }

  closeDraft(draft: ReportDraft, job: Job) {
    const closedAt = this.commands.getTimestamp();
    return this.commands.closeReport(draft, buildCloseMutation({ draft, job, closedAt }));
  }

  /** Closes `job` with one photo for each of `photos`, and returns the closed draft. */
  async closeJob(job: Job, photos: Uint8Array[] = []) {
    let draft = buildDraft({ jobId: job.id, startedAt: this.commands.getTimestamp() });
    for (const bytes of photos) {
      draft = await this.addPhoto(draft, bytes);
    }
    await this.closeDraft(draft, job);
    return draft;
  }
}
