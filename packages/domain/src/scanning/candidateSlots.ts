import type { SerialCandidate } from "./rankSerialCandidates";

const OTHER_SLOT_COUNT = 3;
/** A slot is cleared once its candidate has been absent from this many consecutive frames. */
export const MAX_ABSENT_FRAME_COUNT = 4;

interface CandidateSlot {
  candidate: SerialCandidate;
  absentFrameCount: number;
}

/** What the scanner shows. The screen keeps the space of an empty slot, so that nothing moves. */
export interface CandidateSlots {
  /** Reserved for the expected serial, and shown first. */
  expected: CandidateSlot | null;
  others: (CandidateSlot | null)[];
}

export function createCandidateSlots(): CandidateSlots {
  return { expected: null, others: Array.from({ length: OTHER_SLOT_COUNT }, () => null) };
}

function fillSlot(candidate: SerialCandidate | undefined): CandidateSlot | null {
  return candidate ? { candidate, absentFrameCount: 0 } : null;
}

function refreshSlot(slot: CandidateSlot, candidates: SerialCandidate[]): CandidateSlot | null {
  const candidate = candidates.find(({ serial }) => serial === slot.candidate.serial);
  if (candidate) {
    // A serial that was read exactly once needs no confirmation after a worse frame.
    return fillSlot(slot.candidate.lookAlike ? candidate : slot.candidate);
  }
  const absentFrameCount = slot.absentFrameCount + 1;
  return absentFrameCount < MAX_ABSENT_FRAME_COUNT ? { ...slot, absentFrameCount } : null;
}

/**
 * Merges one frame's ranked candidates into `slots`. A candidate keeps its index, and a cleared
 * slot stays empty for one frame before another candidate takes it. A frame without candidates
 * changes nothing, so the user can lower the phone and then tap.
 */
export function updateCandidateSlots(
  slots: CandidateSlots,
  rankedCandidates: SerialCandidate[],
): CandidateSlots {
  if (rankedCandidates.length === 0) {
    return slots;
  }
  const expectedCandidates = rankedCandidates.filter(({ match }) => match === "expected");
  // An outranked candidate counts as absent, so that it cannot keep a better one out.
  const bestCandidates = rankedCandidates
    .filter(({ match }) => match !== "expected")
    .slice(0, OTHER_SLOT_COUNT);
  const newCandidates = bestCandidates.filter(
    ({ serial }) => !slots.others.some((slot) => slot?.candidate.serial === serial),
  );
  return {
    expected: slots.expected
      ? refreshSlot(slots.expected, expectedCandidates)
      : fillSlot(expectedCandidates[0]),
    others: slots.others.map((slot) =>
      slot ? refreshSlot(slot, bestCandidates) : fillSlot(newCandidates.shift()),
    ),
  };
}
