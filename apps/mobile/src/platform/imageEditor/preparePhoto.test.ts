import { preparePhoto } from "./preparePhoto";

function buildServices(size = { width: 4000, height: 3000 }) {
  return {
    imageEditor: { getSize: async () => size, saveAsJpeg: jest.fn(async () => "photo.jpg") },
    files: { deleteFile: jest.fn(async () => {}) },
  };
}

it.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
  [1600, 1200, null],
  [640, 480, null],
])(
  "saves a %i × %i capture at quality 0.7 with resize target %j",
  async (width, height, resizeTo) => {
    const services = buildServices({ width, height });

    await preparePhoto(services, "capture.jpg");

    expect(services.imageEditor.saveAsJpeg).toHaveBeenCalledWith("capture.jpg", {
      resizeTo,
      quality: 0.7,
    });
  },
);

it("replaces the capture with the compressed file", async () => {
  const services = buildServices();

  expect(await preparePhoto(services, "capture.jpg")).toBe("photo.jpg");
  expect(services.files.deleteFile.mock.calls).toEqual([["capture.jpg"]]);
});
