import { computeRevealOffset, REVEAL_MARGIN } from "./revealOffset";

it("aligns the margin below the input with the bottom of the viewport", () => {
  expect(computeRevealOffset({ top: 600, height: 50 }, 250)).toBe(400 + REVEAL_MARGIN);
});

it("shows the top of an input that is taller than the viewport", () => {
  expect(computeRevealOffset({ top: 600, height: 180 }, 150)).toBe(600);
});
