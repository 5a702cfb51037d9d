import FlatQueue from 'flatqueue';

import type {Job} from '@/engine/jobs/job';

import {SECOND_CHOICE_TICKS} from './anchors';
import {CLOSED} from './network';
import {type Search, costToEnd} from './search';
import {ticksPerMetreAt} from './travelTime';

const NODES_PER_SLICE = 2000;

/** No trip gains on its goal faster than this, measured in a straight line. */
const BEELINE_KMH = 100;

/**
 * An A* search over nodes, backwards from the goal until it meets the start,
 * blind to turns. It gives each node it reaches 1 + the cost from there to the
 * goal, and the others 0. Null if the goal cannot be reached.
 */
export function* costsToGoal(search: Search): Job<Int32Array | null> {
  const {network, costs, starts, ends} = search;
  const {graph, nodeX, nodeY} = network;
  const {arcHead, firstOut, outArcs} = graph.topology;
  const toGoal = new Int32Array(graph.nodeCount);
  const settled = new Uint8Array(graph.nodeCount);
  const queue = new FlatQueue<number>();
  const startX = nodeX[arcHead[starts[0].arc]];
  const startY = nodeY[arcHead[starts[0].arc]];
  const pace = ticksPerMetreAt(BEELINE_KMH);
  const {sqrt} = Math;

  for (const end of ends) {
    const node = graph.tail(end.arc);
    const cost = costToEnd(search, end) + 1;
    if (costs[end.arc] !== CLOSED && (!toGoal[node] || cost < toGoal[node])) {
      toGoal[node] = cost;
      queue.push(node, cost);
    }
  }
  const likely = starts
    .filter(({cost}) => cost < SECOND_CHOICE_TICKS)
    .map(({arc}) => arcHead[arc]);
  const wanted = new Uint8Array(graph.nodeCount);
  likely.forEach(node => (wanted[node] = 1));

  /** False when it has finished. */
  const advance = (): boolean => {
    for (let budget = NODES_PER_SLICE; budget > 0; budget--) {
      const node = queue.pop();
      if (node === undefined || wanted[node]) {
        return false;
      }
      if (settled[node]) {
        continue;
      }
      settled[node] = 1;
      const here = toGoal[node];
      for (let i = firstOut[node], end = firstOut[node + 1]; i < end; i++) {
        const away = outArcs[i];
        const step = costs[away ^ 1];
        if (step === CLOSED) {
          continue;
        }
        const before = arcHead[away];
        const known = toGoal[before];
        const cost = here + step;
        if (known === 0 || cost < known) {
          toGoal[before] = cost;
          // Nothing lies behind a dead end.
          if (firstOut[before + 1] - firstOut[before] > 1 || wanted[before]) {
            const x = nodeX[before] - startX;
            const y = nodeY[before] - startY;
            queue.push(before, cost + ((sqrt(x * x + y * y) * pace) | 0));
          }
        }
      }
    }
    return true;
  };
  while (advance()) {
    yield;
  }
  return starts.some(({arc}) => toGoal[arcHead[arc]]) ? toGoal : null;
}
