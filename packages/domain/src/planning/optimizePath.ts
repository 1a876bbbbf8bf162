import type { Point } from "./geometry";
import { improvePath, measureEdge, MIN_GAIN, swapRanges, writeNodes } from "./localSearch";
import type { PathNode } from "./localSearch";
import { createSeededRandom } from "./random";
import { selectSmallest, sortByKey } from "./sorting";

interface PathOptions {
  /** A fixed point before the first stop. Without one, the path starts at any stop. */
  start?: Point;
  /** A fixed point after the last stop. Without one, the path ends at any stop. */
  end?: Point;
  /** More perturbations give a shorter path and take longer. */
  perturbationCount?: number;
}

const NEIGHBOR_COUNT = 10;
const DEFAULT_PERTURBATION_COUNT = 100;
const MAX_PERTURBED_RANGE_LENGTH = 30;

function createNode(point: Point | null = null): PathNode {
  return { point, index: 0, neighbors: [] };
}

function measurePath(path: PathNode[]): number {
  return path.reduce((sum, node, index) => sum + measureEdge(node, path[index + 1] ?? node), 0);
}

function orderByNearestNeighbor(start: PathNode, nodes: PathNode[]): PathNode[] {
  const unvisitedNodes = [...nodes];
  const findNearest = (from: PathNode): PathNode | undefined =>
    selectSmallest(unvisitedNodes, 1, (node) => measureEdge(from, node))[0];
  const orderedNodes: PathNode[] = [];
  for (let node = findNearest(start); node; node = findNearest(node)) {
    unvisitedNodes.splice(unvisitedNodes.indexOf(node), 1);
    orderedNodes.push(node);
  }
  return orderedNodes;
}

/** Exchanges two random adjacent ranges of stops. Returns the reconnected nodes. */
function perturbPath(path: PathNode[], getRandom: () => number): PathNode[] {
  const lastIndex = path.length - 1;
  const pickLength = (maxLength: number): number =>
    Math.ceil(getRandom() * Math.min(maxLength, MAX_PERTURBED_RANGE_LENGTH));
  const startIndex = Math.ceil(getRandom() * (lastIndex - 2));
  const middleIndex = startIndex + pickLength(lastIndex - 1 - startIndex);
  const endIndex = middleIndex + pickLength(lastIndex - middleIndex);
  const reconnectedNodes = [startIndex, middleIndex, endIndex].flatMap((index) =>
    path.slice(index - 1, index + 1),
  );
  swapRanges(path, startIndex, middleIndex, endIndex);
  return reconnectedNodes;
}

/**
 * Orders `stops` into a short path, deterministically: nearest neighbor, then 2-opt and Or-opt,
 * repeated after small perturbations to leave local optima (iterated local search).
 */
export function optimizePath<Stop extends Point>(
  stops: readonly Stop[],
  { perturbationCount = DEFAULT_PERTURBATION_COUNT, ...ends }: PathOptions = {},
): Stop[] {
  if (stops.length < 2) {
    return [...stops];
  }
  const getRandom = createSeededRandom(1);
  // Shuffled, because stops that are sorted along a street are the worst case of `selectSmallest`.
  const entries = sortByKey(stops, getRandom).map((stop) => ({ stop, node: createNode(stop) }));
  const stopNodes = entries.map(({ node }) => node);
  const start = createNode(ends.start);
  const end = createNode(ends.end);
  const path = [start, ...stopNodes, end];
  for (const node of path.filter(({ point }) => point)) {
    node.neighbors = selectSmallest(path, NEIGHBOR_COUNT, (other) =>
      other === node ? Infinity : measureEdge(node, other),
    );
  }
  writeNodes(path, 1, [...orderByNearestNeighbor(start, stopNodes), end]);
  improvePath(path, path);

  let best = { path: [...path], length: measurePath(path) };
  for (let iteration = 0; iteration < perturbationCount; iteration++) {
    improvePath(path, perturbPath(path, getRandom));
    const length = measurePath(path);
    if (length < best.length - MIN_GAIN) {
      best = { path: [...path], length };
    } else {
      writeNodes(path, 0, best.path);
    }
  }
  return sortByKey(entries, ({ node }) => node.index).map(({ stop }) => stop);
}
