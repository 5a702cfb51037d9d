import {clamp, wrapDeg} from '@/engine/geo/measure';
import type {RoadGraph} from '@/engine/graph';
import {NodeFlag} from '@/engine/roads/cell';

import {Road} from './Road';
import type {RouteLine} from './RouteLine';
import {type Run, drivenOn} from './Run';

/** Headings are taken over this much road, and over less where the next junction is nearer. */
const HEADING_OVER_M = 20;
const MIN_HEADING_OVER_M = 8;

/** A route's stretch on the roads. */
export interface Course {
  graph: RoadGraph;
  line: RouteLine;
  run: Run;
}

/** A road at a junction that the route neither comes from nor takes. */
export interface Arm {
  road: Road;
  turnDeg: number;
  /** A car may take it from where the route comes. */
  open: boolean;
  /** Too small, beside the route's roads, to be mistaken for them. */
  minor: boolean;
}

export interface Junction {
  /** The route passes it from its `index`th arc to the next. */
  index: number;
  atM: number;
  from: Road;
  to: Road;
  headingDeg: number;
  turnDeg: number;
  arms: Arm[];
  miniRoundabout: boolean;
}

/** How much of the line beside a junction gives its heading. */
function reachM({graph, run}: Course, index: number, step: 1 | -1): number {
  let metres = drivenOn(run, index);
  for (
    let i = index + step;
    metres < HEADING_OVER_M && i >= 0 && i < run.arcs.length;
    i += step
  ) {
    const between =
      step > 0 ? graph.tail(run.arcs[i]) : graph.head(run.arcs[i]);
    if (graph.arcsFrom(between).length > 2) {
      break;
    }
    metres += drivenOn(run, i);
  }
  return clamp(metres, MIN_HEADING_OVER_M, HEADING_OVER_M);
}

export function headingInto(course: Course, index: number): number {
  const atM = course.run.headM[index];
  return course.line.bearing(atM - reachM(course, index, -1), atM);
}

export function headingOutOf(course: Course, index: number): number {
  const atM = course.run.headM[index];
  return course.line.bearing(atM, atM + reachM(course, index + 1, 1));
}

export function junctionAt(course: Course, index: number): Junction {
  const {graph, run} = course;
  const from = new Road(graph, run.arcs[index]);
  const to = new Road(graph, run.arcs[index + 1]);
  const node = graph.head(from.arc);
  const headingDeg = headingInto(course, index);
  const arms: Arm[] = [];
  for (const arc of graph.arcsFrom(node)) {
    if (arc !== to.arc && arc !== (from.arc ^ 1)) {
      const road = new Road(graph, arc);
      arms.push({
        road,
        turnDeg: wrapDeg(graph.startBearing(arc) - headingDeg),
        open: graph.isDrivable(arc) && graph.mayTurn(from.arc, arc),
        minor:
          road.ferry ||
          (road.yard && !from.yard && !to.yard) ||
          (road.service && !from.service && !to.service),
      });
    }
  }
  return {
    index,
    atM: run.headM[index],
    from,
    to,
    headingDeg,
    turnDeg: wrapDeg(headingOutOf(course, index) - headingDeg),
    arms,
    miniRoundabout: (graph.nodeFlags(node) & NodeFlag.miniRoundabout) !== 0,
  };
}

/** The arms that a driver might take by mistake. */
export const choicesAt = ({arms}: Junction): Arm[] =>
  arms.filter(arm => arm.open && !arm.minor);
