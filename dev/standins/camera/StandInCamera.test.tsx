import { render } from "@testing-library/react-native";
import { createRef } from "react";
import type { CameraHandle } from "../../../apps/mobile/src/platform/camera/Camera";
import { preparePhoto } from "../../../apps/mobile/src/platform/imageEditor/preparePhoto";
import { createServerTransport } from "../../../apps/mobile/src/platform/transport/createServerTransport";
import { createStandInServices } from "../createStandInServices";

async function captureLines(linesInView: string[]) {
  const services = createStandInServices(createServerTransport("http://localhost"));
  const ref = createRef<CameraHandle>();
  services.camera.linesInView = linesInView;
  render(<services.camera.Preview ref={ref} />);
  return { services, uri: await ref.current!.capturePhoto() };
}

it("recognizes the lines that were in view at the capture", async () => {
  const { services, uri } = await captureLines(["21WM408817"]);

  expect(await services.textRecognizer.recognizeLines(uri)).toEqual(["21WM408817"]);
});

it("rejects recognition of a deleted capture", async () => {
  const { services, uri } = await captureLines([]);

  await services.files.deleteFile(uri);

  await expect(services.textRecognizer.recognizeLines(uri)).rejects.toThrow("does not exist");
});

it("stores a prepared photo as JPEG bytes", async () => {
  const { services, uri } = await captureLines([]);

  const bytes = services.files.readBytes(await preparePhoto(services, uri));

  expect([...bytes.slice(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
});

it("reports a barcode that is in view", () => {
  const { camera } = createStandInServices(createServerTransport("http://localhost"));
  const onBarcode = jest.fn();
  camera.barcodesInView = ["46260789"];

  render(<camera.Preview onBarcode={onBarcode} />);

  expect(onBarcode).toHaveBeenCalledWith("46260789");
});
