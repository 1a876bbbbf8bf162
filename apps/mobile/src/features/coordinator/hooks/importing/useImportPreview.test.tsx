import type { ImportResult } from "@meterway/domain";
import { act, renderHook } from "@testing-library/react-native";
import { useImportPreview } from "./useImportPreview";
import type { ImportSender } from "./useImportRequest";

function renderPreview() {
  const resolvers: ((result: ImportResult) => void)[] = [];
  const sendImport: ImportSender = () => new Promise((resolve) => resolvers.push(resolve));
  const { result } = renderHook(() => useImportPreview(sendImport));

  function resolveRequest(requestIndex: number, createdCount: number) {
    const reply: Partial<ImportResult> = { createdCount, questions: [] };
    return act(async () => resolvers[requestIndex]?.(reply as ImportResult));
  }

  return { result, resolveRequest };
}

it("ignores a reply that arrives after a newer one", async () => {
  const { result, resolveRequest } = renderPreview();
  act(() => result.current.updateOptions({ sheetName: "March" }));

  await resolveRequest(1, 20);
  await resolveRequest(0, 10);

  expect(result.current.preview).toMatchObject({
    options: { sheetName: "March" },
    result: { createdCount: 20 },
  });
});

it("is loading while the preview belongs to earlier options", async () => {
  const { result, resolveRequest } = renderPreview();
  await resolveRequest(0, 10);

  act(() => result.current.updateOptions({ sheetName: "March" }));

  expect(result.current.request.status).toBe("loading");
});
