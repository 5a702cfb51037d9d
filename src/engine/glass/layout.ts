import type {Settings} from '@/models/Settings';

import type {Box, Size} from './box';
import {type Plan, arrange, column, row, scaleToFit, slot, space} from './grid';

export type Slot =
  | 'speed'
  | 'limit'
  | 'nextLimit'
  | 'camera'
  | 'turn'
  | 'countdown'
  | 'street'
  | 'lanes'
  | 'then'
  | 'eta'
  | 'bearings'
  | 'trip'
  | 'rpm'
  | 'engine'
  | 'message'
  | 'credit'
  | 'map';

/** What the glass keeps room for. A readout that comes and goes moves nothing. */
export interface Contents {
  role: Settings['hudRole'];
  guided: boolean;
  limits: boolean;
  gauges: boolean;
  map: boolean;
}

export type Layout = Partial<Record<Slot, Box>>;

type HudPlan = Plan<Slot>;

/** A later plan must draw this much larger to displace an earlier one. */
const WORTH_REFLOWING = 1.06;
const LEAST_MAP_HEIGHT = 56;

// Design units are points on a 390 × 844 phone, where these sizes meet the
// 16 arc-minutes that time-critical figures need.
const corner = space(84, 28);
export const SPEED_SIZE = {width: 254, height: 190};
const speed = (grow: number): HudPlan =>
  slot('speed', SPEED_SIZE.width, SPEED_SIZE.height, grow);
const limit = slot('limit', 118, 118);
const nextLimit = slot('nextLimit', 130, 54);
const camera = slot('camera', 130, 40);
const bearings = slot('bearings', 130, 26, 1);
const eta = slot('eta', 200, 26);
const message = slot('message', 200, 40);
const credit = slot('credit', 150, 12);
const lanes = slot('lanes', 250, 62);
const then = slot('then', 110, 38);
const countdown = slot('countdown', 190, 68);
const street = slot('street', 190, 64);
const map = (width: number, height: number): HudPlan =>
  slot('map', width, height, 4);

const topLine = row([bearings, corner]);
const signs = row([limit, column([camera, nextLimit], 1)]);
const signColumn = column([limit, nextLimit, camera]);
const turnBeside = row([
  slot('turn', 128, 128),
  column([countdown, street], 1),
]);
const turnAbove = (grow: number): HudPlan[] => [
  slot('turn', 190, 116, grow),
  countdown,
  street,
];
const gaugeLine = ({gauges}: Contents): HudPlan | false =>
  gauges && row([slot('rpm', 120, 22, 1), slot('engine', 124, 22)]);

function everythingGuided(contents: Contents): HudPlan[] {
  const gauges = gaugeLine(contents);
  const speedColumn = column(
    [{...bearings, grow: 0}, speed(1), signs],
    contents.map ? 0.4 : 4,
  );
  return [
    row([
      speedColumn,
      column([eta, gauges, message, map(250, 100), lanes], 4),
      column([row([space(0, 0, 1), corner]), ...turnAbove(1), then, credit], 1),
    ]),
    column([
      topLine,
      turnBeside,
      row([space(128, 0), {...then, grow: 1}]),
      {...lanes, height: 70},
      message,
      // With the map off, the digits take its room.
      ...(contents.map
        ? [
            map(250, 90),
            row([{...nextLimit, height: 44}, space(0, 0, 1), camera]),
            row([column([limit]), speed(1)]),
          ]
        : [speed(1), row([space(20, 0), {...signs, grow: 1}, space(80, 0)])]),
      gauges,
      eta,
      credit,
    ]),
    row([
      speedColumn,
      column(
        [
          row([{...eta, grow: 1}, corner]),
          turnBeside,
          gauges,
          row([column([then, message]), map(100, 60)], 1),
          lanes,
          credit,
        ],
        1,
      ),
    ]),
    column([
      topLine,
      ...turnAbove(1),
      then,
      lanes,
      message,
      map(250, 0),
      signs,
      speed(1),
      gauges,
      eta,
      credit,
    ]),
  ];
}

function guidanceOnly(contents: Contents): HudPlan[] {
  const middle = [message, map(250, contents.map ? 110 : 0), lanes];
  return [
    row([
      column([...turnAbove(1), then], 1),
      column([row([{...eta, grow: 1}, corner]), ...middle, credit], 3),
    ]),
    column([topLine, ...turnAbove(1), then, ...middle, eta, credit]),
  ];
}

function speedFirst(contents: Contents): HudPlan[] {
  const {limits, gauges, map: mapped} = contents;
  const rpm = gauges && slot('rpm', 160, 28, 2);
  const engine = gauges && slot('engine', 96, 60);
  const trip = slot('trip', 250, 56);
  const stacked = (middle: (HudPlan | false)[]): HudPlan =>
    column([
      topLine,
      gaugeLine(contents),
      message,
      mapped && map(250, 140),
      ...middle,
      slot('trip', 250, 112),
      credit,
    ]);
  return [
    column([
      row([rpm || corner, {...message, height: 28, grow: 1}, corner]),
      row(
        [
          limits ? signColumn : !mapped && space(96, 0),
          slot('speed', 290, 224, mapped ? 1 : 4),
          mapped && map(180, 140),
          column([slot('bearings', 96, 76), engine]),
        ],
        1,
      ),
      trip,
      credit,
    ]),
    stacked([speed(3), limits && signs]),
  ];
}

const mapOnly: HudPlan[] = [
  column([topLine, message, map(340, 200), slot('trip', 340, 56), credit]),
];

function plansFor(contents: Contents): HudPlan[] {
  switch (contents.role) {
    case 'speed':
      return speedFirst({...contents, map: false});
    case 'guidance':
      return contents.guided ? guidanceOnly(contents) : mapOnly;
    case 'everything':
      return (contents.guided ? everythingGuided : speedFirst)(contents);
  }
}

/** The map's far edge fades out, so it can run on behind a message just above it. */
function behind(room: Box, above: Box | undefined): Box {
  return above && above.x === room.x && above.y < room.y
    ? {...room, y: above.y, height: room.y + room.height - above.y}
    : room;
}

/** Reflows first, to the plan that suits the canvas's shape, and only then shrinks. */
export function layOut(canvas: Size, contents: Contents): Layout {
  const plan = plansFor(contents).reduce((best, other) =>
    scaleToFit(other, canvas) > WORTH_REFLOWING * scaleToFit(best, canvas)
      ? other
      : best,
  );
  const scale = scaleToFit(plan, canvas);
  const {map: room, ...readouts} = arrange(
    plan,
    {x: 0, y: 0, ...canvas},
    scale,
  );
  return contents.map && room && room.height >= LEAST_MAP_HEIGHT * scale
    ? {...readouts, map: behind(room, readouts.message)}
    : readouts;
}
