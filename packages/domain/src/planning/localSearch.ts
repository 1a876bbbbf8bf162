import type { Point } from "./geometry";

export interface PathNode {
  /** Null for an open end of the path, which is at distance 0 from every node. */
  point: Point | null;
  /** The node's current index in the path. */
  index: number;
  /** The nearest nodes, nearest first. A move only ever connects a node to one of these. */
  neighbors: PathNode[];
}

type Direction = 1 | -1;

const DIRECTIONS: Direction[] = [1, -1];
const MAX_SEGMENT_LENGTH = 3;
/** A smaller gain is a rounding error, and accepting it could loop forever. */
export const MIN_GAIN = 1e-6;

export function measureEdge({ point: from }: PathNode, { point: to }: PathNode): number {
  if (!from || !to) {
    return 0;
  }
  return Math.sqrt((from.x - to.x) * (from.x - to.x) + (from.y - to.y) * (from.y - to.y));
}

/** Overwrites `path` with `nodes` from `startIndex` on. */
export function writeNodes(path: PathNode[], startIndex: number, nodes: PathNode[]): void {
  nodes.forEach((node, offset) => {
    node.index = startIndex + offset;
    path[node.index] = node;
  });
}

/** Exchanges the adjacent ranges [startIndex, middleIndex) and [middleIndex, endIndex). */
export function swapRanges(
  path: PathNode[],
  startIndex: number,
  middleIndex: number,
  endIndex: number,
): void {
  const nodes = path.slice(middleIndex, endIndex).concat(path.slice(startIndex, middleIndex));
  writeNodes(path, startIndex, nodes);
}

function reverseSegment(path: PathNode[], first: PathNode, last: PathNode): void {
  const startIndex = Math.min(first.index, last.index);
  const endIndex = Math.max(first.index, last.index) + 1;
  writeNodes(path, startIndex, path.slice(startIndex, endIndex).reverse());
}

/** 2-opt: connects `node` to a neighbor by reversing a segment. Returns the reconnected nodes. */
function applyTwoOpt(path: PathNode[], node: PathNode, direction: Direction): PathNode[] | null {
  const next = path[node.index + direction];
  if (!next) {
    return null;
  }
  const removedLength = measureEdge(node, next);
  for (const neighbor of node.neighbors) {
    const partialGain = removedLength - measureEdge(node, neighbor);
    if (partialGain <= 0) {
      break;
    }
    const neighborNext = path[neighbor.index + direction];
    if (
      neighborNext &&
      partialGain + measureEdge(neighbor, neighborNext) - measureEdge(next, neighborNext) > MIN_GAIN
    ) {
      if ((neighbor.index - node.index) * direction > 0) {
        reverseSegment(path, next, neighbor);
      } else {
        reverseSegment(path, node, neighborNext);
      }
      return [node, next, neighbor, neighborNext];
    }
  }
  return null;
}

/** Finds an edge at a neighbor of `first` that takes the segment for less than `maxCost`. */
function findInsertionEdge(
  path: PathNode[],
  first: PathNode,
  last: PathNode,
  maxCost: number,
): [PathNode, PathNode] | null {
  const isOutside = ({ index }: PathNode): boolean =>
    (index - first.index) * (index - last.index) > 0;
  for (const neighbor of first.neighbors) {
    const partialCost = measureEdge(first, neighbor);
    if (partialCost >= maxCost) {
      break;
    }
    if (!isOutside(neighbor)) {
      continue;
    }
    for (const direction of DIRECTIONS) {
      const adjacent = path[neighbor.index + direction];
      if (
        adjacent &&
        isOutside(adjacent) &&
        partialCost + measureEdge(last, adjacent) - measureEdge(neighbor, adjacent) < maxCost
      ) {
        return [neighbor, adjacent];
      }
    }
  }
  return null;
}

/** Moves the segment between `neighbor` and `adjacent`, with `first` next to `neighbor`. */
function moveSegment(
  path: PathNode[],
  first: PathNode,
  last: PathNode,
  [neighbor, adjacent]: [PathNode, PathNode],
): void {
  const startIndex = Math.min(first.index, last.index);
  const endIndex = Math.max(first.index, last.index) + 1;
  const insertionIndex = Math.max(neighbor.index, adjacent.index);
  if (insertionIndex < startIndex) {
    swapRanges(path, insertionIndex, startIndex, endIndex);
  } else {
    swapRanges(path, startIndex, endIndex, insertionIndex);
  }
  if (Math.abs(first.index - neighbor.index) > 1) {
    reverseSegment(path, first, last);
  }
}

/** Or-opt: moves a short segment that starts at `first`. Returns the reconnected nodes. */
function applyOrOpt(path: PathNode[], first: PathNode, direction: Direction): PathNode[] | null {
  const previous = path[first.index - direction];
  for (let length = 1; length <= MAX_SEGMENT_LENGTH; length++) {
    const last = path[first.index + (length - 1) * direction];
    const next = path[first.index + length * direction];
    if (!previous || !last || !next) {
      break;
    }
    const removalGain =
      measureEdge(previous, first) + measureEdge(last, next) - measureEdge(previous, next);
    const edge = findInsertionEdge(path, first, last, removalGain - MIN_GAIN);
    if (edge) {
      moveSegment(path, first, last, edge);
      return [previous, first, last, next, ...edge];
    }
  }
  return null;
}

/** Shortens `path` in place, searching outward from `startNodes`. Its first and last node stay. */
export function improvePath(path: PathNode[], startNodes: PathNode[]): void {
  const queue = new Set(startNodes);
  for (const node of queue) {
    queue.delete(node);
    const reconnectedNodes =
      applyTwoOpt(path, node, 1) ??
      applyTwoOpt(path, node, -1) ??
      applyOrOpt(path, node, 1) ??
      applyOrOpt(path, node, -1);
    reconnectedNodes?.forEach((reconnectedNode) => queue.add(reconnectedNode));
  }
}
