import {
  MAX_ABSENT_FRAME_COUNT,
  createCandidateSlots,
  updateCandidateSlots,
} from "./candidateSlots";
import { rankSerialCandidates } from "./rankSerialCandidates";

function processFrames(...frames: string[][]) {
  return frames
    .map((lines) => rankSerialCandidates({ lines, expectedSerial: "46260789" }))
    .reduce(updateCandidateSlots, createCandidateSlots());
}

function listOtherSerials(...frames: string[][]) {
  return processFrames(...frames).others.map((slot) => slot?.candidate.serial ?? null);
}

function repeatFrame(lines: string[], frameCount = MAX_ABSENT_FRAME_COUNT) {
  return Array.from({ length: frameCount }, () => lines);
}

it("keeps each candidate's index when the ranking changes", () => {
  expect(listOtherSerials(["111111", "222222"], ["333333", "222222", "111111"])).toEqual([
    "111111",
    "222222",
    "333333",
  ]);
});

it("moves nothing when the expected serial appears", () => {
  expect(processFrames(["111111"], ["46260789", "111111"])).toMatchObject({
    expected: { candidate: { serial: "46260789" } },
    others: [{ candidate: { serial: "111111" } }, null, null],
  });
});

it("keeps a candidate that is briefly absent", () => {
  expect(
    listOtherSerials(["111111"], ...repeatFrame(["222222"], MAX_ABSENT_FRAME_COUNT - 1)),
  ).toEqual(["111111", "222222", null]);
});

it("clears a slot after MAX_ABSENT_FRAME_COUNT frames without closing the gap", () => {
  expect(listOtherSerials(["111111"], ...repeatFrame(["222222"]))).toEqual([null, "222222", null]);
});

it("keeps the candidates while the camera sees no text", () => {
  expect(listOtherSerials(["111111"], ...repeatFrame([]))).toEqual(["111111", null, null]);
});

it("gives a better candidate the slot of an outranked one", () => {
  const lines = ["111111", "222222", "333333"];
  expect(
    listOtherSerials(lines, ...repeatFrame([...lines, "Nr. 444444"], MAX_ABSENT_FRAME_COUNT + 1)),
  ).toEqual(["111111", "222222", "444444"]);
});

it("clears the expected serial once the camera shows another meter", () => {
  expect(processFrames(["46260789"], ...repeatFrame(["46260788"])).expected).toBeNull();
});

it.each([
  ["46260789", "4626O789"],
  ["4626O789", "46260789"],
])("needs no confirmation after reading %s and then %s", (first, second) => {
  expect(processFrames([first], [second]).expected?.candidate.lookAlike).toBeNull();
});
