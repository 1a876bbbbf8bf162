import { randomBytes, randomUUID } from "node:crypto";
import { readdir, rm } from "node:fs/promises";
import { MAX_MEDIA_BYTES } from "@meterway/domain";
import { millisecondsInDay, secondsInHour } from "date-fns/constants";
import { getUnixTime } from "date-fns/getUnixTime";
import supertest from "supertest";
import { getIncomingDirectory, getMediaPath } from "../../apps/server/src/media/mediaFiles";
import { buildMediaLink } from "../../apps/server/src/media/mediaLinks";
import {
  addPendingMedia,
  buildJobEdit,
  getOutcome,
  startPartialUpload,
} from "../support/server/testActions";
import { buildReportItem, createTestCompany } from "../support/server/testCompany";
import type { TestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";
import { waitUntil } from "../support/server/waitUntil";

const server = setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

async function addStoredMedia({ kind = "photo", ...fields } = {}) {
  const media = {
    ...(await addPendingMedia(company, { kind })),
    content: randomBytes(1000),
    ...fields,
  };
  await company.technician.uploadMedia(media).expect(200);
  return media;
}

async function hasStoredContent({ id, content }) {
  const { body } = await company.coordinator.downloadMedia(id).expect(200);
  return content.equals(body);
}

function listIncomingFiles() {
  return readdir(getIncomingDirectory(server.context.config.mediaDirectory));
}

function deleteStoredFile({ id }) {
  return rm(getMediaPath(server.context.config.mediaDirectory, company.id, id));
}

function getDownloadOutcome(client, { id }) {
  return getOutcome(client.sendRequest("get", `/media/${id}`));
}

describe("an upload", () => {
  it("stores MAX_MEDIA_BYTES byte for byte", async () => {
    const media = await addStoredMedia({ content: randomBytes(MAX_MEDIA_BYTES) });

    expect(await hasStoredContent(media)).toBe(true);
  });

  it("is refused above MAX_MEDIA_BYTES and leaves no file", async () => {
    const media = {
      ...(await addPendingMedia(company)),
      content: Buffer.alloc(MAX_MEDIA_BYTES + 1),
    };

    expect(await getOutcome(company.technician.uploadMedia(media))).toBe("413 file_too_large");
    expect(await listIncomingFiles()).toEqual([]);
  });

  it("cannot replace the stored content", async () => {
    const media = await addStoredMedia();

    await company.technician.uploadMedia({ ...media, content: randomBytes(1000) }).expect(200);

    expect(await hasStoredContent(media)).toBe(true);
  });

  it("is stored once when sent twice at the same time", async () => {
    const media = await addPendingMedia(company);

    await Promise.all(
      [media, media].map((fields) => company.technician.uploadMedia(fields).expect(200)),
    );

    expect((await company.getJobView(media.job.id)).media).toHaveLength(1);
    expect(await listIncomingFiles()).toEqual([]);
  });

  it("restores a file that the media directory has lost", async () => {
    const media = await addStoredMedia();
    await deleteStoredFile(media);

    await company.technician.uploadMedia(media).expect(200);

    expect(await hasStoredContent(media)).toBe(true);
  });

  it("leaves no file when the connection drops", async () => {
    const upload = await startPartialUpload(company.technician);
    await waitUntil(async () => (await listIncomingFiles()).length === 1);

    upload.abort();

    await expect(
      waitUntil(async () => (await listIncomingFiles()).length === 0),
    ).resolves.toBeUndefined();
  });

  it.each([
    ["a report that has not arrived", { reportId: randomUUID() }, "404 not_found"],
    ["an id that the report does not list", { id: randomUUID() }, "400 invalid_reference"],
    ["another kind than the report lists", { kind: "file" }, "400 invalid_reference"],
    ["a path as its id", { id: "../outside" }, "400 invalid_request"],
  ])("is refused for %s and leaves no file", async (_name, fields, expectedOutcome) => {
    const media = { ...(await addPendingMedia(company)), ...fields };

    expect(await getOutcome(company.technician.uploadMedia(media))).toBe(expectedOutcome);
    expect(await listIncomingFiles()).toEqual([]);
  });

  it("cannot take over the media id of another report", async () => {
    const { id } = await addStoredMedia();
    const item = buildReportItem(await company.addJob(), { photoIds: [id] });
    await company.technician.applyItems(item);

    expect(await getOutcome(company.technician.uploadMedia({ id, reportId: item.entityId }))).toBe(
      "403 forbidden",
    );
  });
});

describe("a download", () => {
  it("shows a photo inline", async () => {
    const { headers } = await company.coordinator.downloadMedia((await addStoredMedia()).id);

    expect(headers["content-type"]).toBe("image/jpeg");
    expect(headers["content-disposition"]).toBeUndefined();
  });

  it.each([
    { kind: "file", name: "page.html", mime: "text/html" },
    { kind: "file", name: "plan.svg", mime: "image/svg+xml" },
    { kind: "photo", name: "meter.jpg", mime: "image/svg+xml" },
  ])("serves $kind $name of type $mime as an attachment", async (fields) => {
    const { headers } = await company.coordinator.downloadMedia((await addStoredMedia(fields)).id);

    expect(headers).toMatchObject({
      "content-type": "application/octet-stream",
      "content-disposition": expect.stringMatching(/^attachment;/),
      "x-content-type-options": "nosniff",
    });
  });

  it("encodes line breaks and accents of the file name", async () => {
    const { id, reportId, kind } = await addPendingMedia(company, { kind: "file" });
    await company.technician
      .sendRequest("post", "/media")
      .field({ id, reportId, kind, name: "Zähler\r\nX-Injected: €.pdf" })
      .attach("file", randomBytes(10), "a.pdf")
      .expect(200);

    const { headers } = await company.coordinator.downloadMedia(id);

    expect(headers["content-disposition"]).toContain("Z%C3%A4hler%0D%0AX-Injected");
  });

  it("is open to another technician only while the job is in their scope", async () => {
    const media = await addStoredMedia();
    const colleague = await company.addUser("technician");
    const unassignedOutcome = await getDownloadOutcome(colleague, media);

    const payload = { memberIds: [colleague.user.id] };
    await company.admin.applyItems({ entity: "crew", entityId: company.crew.id, payload });

    expect(unassignedOutcome).toBe("403 forbidden");
    expect(await getDownloadOutcome(colleague, media)).toBe("200");
  });

  it("stays open to the author after the job has left their scope", async () => {
    const media = await addStoredMedia();

    await company.admin.applyItems(
      buildJobEdit(media.job, { status: "reopened", reopenNote: "Blurred", crewId: null }),
    );

    expect(await getDownloadOutcome(company.technician, media)).toBe("200");
  });

  it("answers 404 without a server path for a lost file", async () => {
    const media = await addStoredMedia();
    await deleteStoredFile(media);

    const { text } = await company.coordinator.sendRequest("get", `/media/${media.id}`).expect(404);

    expect(text).not.toContain(server.context.config.mediaDirectory);
  });
});

describe("a signed link", () => {
  let link: URL;

  beforeEach(async () => {
    const { id: mediaId } = await addStoredMedia();
    const expires = getUnixTime(server.getNow()) + secondsInHour;
    link = new URL(buildMediaLink(server.context, { companyId: company.id, mediaId, expires }));
  });

  function getLinkOutcome() {
    return getOutcome(supertest(server.url).get(link.pathname + link.search));
  }

  it("opens its file without a token", async () => {
    expect(await getLinkOutcome()).toBe("200");
  });

  it("expires", async () => {
    server.advanceClock(millisecondsInDay);

    expect(await getLinkOutcome()).toBe("410 link_expired");
  });

  it("opens no other file", async () => {
    link.pathname = `/media/${(await addStoredMedia()).id}`;

    expect(await getLinkOutcome()).toBe("403 forbidden");
  });

  it.each([
    ["expires", "9999999999"],
    ["company", "00000000-0000-4000-8000-000000000000"],
    ["signature", "é".repeat(43)],
  ])("is refused with a changed %s", async (parameter, value) => {
    link.searchParams.set(parameter, value);

    expect(await getLinkOutcome()).toBe("403 forbidden");
  });
});
