import { getErrorCode } from "../../apps/mobile/src/shared/api";
import { selectOutboxItems } from "../../apps/mobile/src/store";
import type { TestClient } from "../support/server/TestClient";
import { createFaultyTransport } from "../support/sync/faultyTransport";
import type { FaultyTransport } from "../support/sync/faultyTransport";
import { TestPhone } from "../support/sync/TestPhone";

/** A report as its author entered it, counting only what the app confirmed as saved. */
interface ExpectedReport {
  id: string;
  jobId: string;
  readingValue: number;
  photos: Buffer[];
}

/** Rejection handler for the failures that the app shows to its user. Any other is a fault. */
export function allowErrorCodes(...allowedCodes: string[]) {
  return (error: unknown) => {
    if (!allowedCodes.includes(getErrorCode(error))) {
      throw error;
    }
  };
}

/** One user's phone, with a record of their work that does not depend on the app's store. */
export class SimulatedPhone extends TestPhone {
  readonly client: TestClient;
  readonly network: FaultyTransport;
  readonly openReportsByJobId = new Map<string, ExpectedReport>();
  readonly closedReports: ExpectedReport[] = [];
  submittedItemCount = 0;

  constructor(client: TestClient) {
    const network = createFaultyTransport(client.serverUrl);
    super(network);
    this.client = client;
    this.network = network;
  }

  get isSignedIn() {
    return this.runtime.getSessionState().status === "signedIn";
  }

  async submitMutations(mutations) {
    await this.commands.submitMutations(mutations);
    this.submittedItemCount += mutations.length;
  }

  /** Runs `action` in an app that loses its storage, keychain and network before a write, then restarts it. */
  async killBeforeWrite(writeOrdinal: number, action: () => Promise<unknown>) {
    const { storage, secrets, transport } = this.services;
    const wasAirplaneMode = transport.isAirplaneMode;
    storage.failFromNthWrite(writeOrdinal, () => {
      secrets.isLocked = true;
      transport.setAirplaneMode(true);
    });
    await action();
    await this.runtime.dispose();
    storage.clearFailures();
    secrets.isLocked = false;
    transport.setAirplaneMode(wasAirplaneMode);
    await this.restartApp();
  }

  setDiskFull(isFull: boolean) {
    this.services.storage.isDiskFull = isFull;
    this.services.files.freeByteCount = isFull ? 0 : null;
  }

  trySignIn() {
    return this.signIn(this.client).catch(
      allowErrorCodes("network", "storage_failed", "account_disabled", "rate_limited"),
    );
  }

  /** Ends every fault, signs in again if the session has ended, and syncs. */
  async reconnect() {
    this.services.setAirplaneMode(false);
    this.network.clearFaults();
    this.setDiskFull(false);
    await this.sync();
    await this.trySignIn();
    if (this.isSignedIn) {
      await this.commands.retryNow();
      await this.discardRefusedDeletions();
      // Fetches the records of the files that were just uploaded.
      await this.sync();
    }
  }

  /** The only rejection that the simulated users can rightly cause: the job was started meanwhile. */
  private async discardRefusedDeletions() {
    for (const { id, lastError } of selectOutboxItems(this.state)) {
      if (lastError?.code === "job_not_deletable") {
        await this.commands.discardItem(id);
        this.submittedItemCount -= 1;
      }
    }
  }
}
