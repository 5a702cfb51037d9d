import type {Anchor} from './anchors';
import type {Network} from './network';

/** One question to the router. */
export interface Search {
  network: Network;
  /** By arc, as `Network.arcCost` but with this search's surcharges. */
  costs: Int32Array;
  starts: Anchor[];
  ends: Anchor[];
}

/** `startM` and `endM` are measured into the first and the last arc. */
export interface Path {
  arcs: number[];
  startM: number;
  endM: number;
}

/** The time from a point on an arc to its head. */
export function ticksLeft(
  {graph, edgeTicks}: Network,
  arc: number,
  alongM: number,
): number {
  const share = alongM / graph.lengthM(arc) || 0;
  return Math.round(edgeTicks[arc >> 1] * (1 - share));
}

export const costFromStart = ({network}: Search, start: Anchor): number =>
  start.cost + ticksLeft(network, start.arc, start.alongM);

export const costToEnd = ({network, costs}: Search, end: Anchor): number =>
  end.cost + costs[end.arc] - ticksLeft(network, end.arc, end.alongM);
