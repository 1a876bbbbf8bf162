import { rejectOnTimeout } from "./rejectOnTimeout";

jest.useFakeTimers();

it("returns the result of an operation that finishes in time", async () => {
  await expect(rejectOnTimeout(Promise.resolve("photo"), 1000)).resolves.toBe("photo");
});

it("rejects when the operation never settles", async () => {
  const result = rejectOnTimeout(new Promise(() => {}), 1000);

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toThrow("Timed out after 1000 ms");
});
