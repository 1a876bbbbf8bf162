import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Report } from "@meterway/domain";
import sharp from "sharp";
import { getMediaPath } from "../../apps/server/src/media/mediaFiles";
import { insertMedia } from "../../apps/server/src/media/mediaQueries";
import type { MediaRow } from "../../apps/server/src/media/mediaQueries";
import type { CompanyWrite } from "../../apps/server/src/records/runCompanyWrite";
import { drawMeterFaceplate } from "../standins/meterFaceplate";
import type { DemoRecorder } from "./DemoRecorder";

/** Half of the default density, which gives 800 × 600 pixels. */
const PHOTO_DENSITY_DPI = 36;
const CLOSE_UP_REGION = { left: 160, top: 120, width: 480, height: 360 };
const ATTACHMENT_NAME = "test-certificate.pdf";

type DemoFile = Omit<MediaRow, "bytes"> & { content: Buffer };

/** A report's first photo shows the whole meter, and any other its dial. */
async function renderPhoto(report: Report, id: string, index: number): Promise<DemoFile> {
  const { value = 0, unit = "" } = report.readings[0] ?? {};
  const faceplate = drawMeterFaceplate({ serial: report.scannedSerial, reading: value, unit });
  const image = sharp(Buffer.from(faceplate), { density: PHOTO_DENSITY_DPI });
  const content = await (index === 0 ? image : image.extract(CLOSE_UP_REGION)).jpeg().toBuffer();
  const name = `photo-${index + 1}.jpg`;
  return { id, reportId: report.id, kind: "photo", name, mime: "image/jpeg", content };
}

async function readAttachment(reportId: string, id: string): Promise<DemoFile> {
  const content = await readFile(path.join(__dirname, ATTACHMENT_NAME));
  return { id, reportId, kind: "file", name: ATTACHMENT_NAME, mime: "application/pdf", content };
}

export async function saveDemoMedia(
  { client, companyId }: CompanyWrite,
  { records, missingPhotoIds }: DemoRecorder,
  mediaDirectory: string,
): Promise<void> {
  const files = await Promise.all(
    records
      .listRecords("report")
      .flatMap((report) => [
        ...report.photoIds
          .filter((id) => !missingPhotoIds.has(id))
          .map((id, index) => renderPhoto(report, id, index)),
        ...report.attachmentIds.map((id) => readAttachment(report.id, id)),
      ]),
  );
  for (const { content, ...media } of files) {
    const mediaPath = getMediaPath(mediaDirectory, companyId, media.id);
    await mkdir(path.dirname(mediaPath), { recursive: true });
    await writeFile(mediaPath, content);
    await insertMedia(client, companyId, { ...media, bytes: content.length });
  }
}
