import {between, driveOn, signs, spoken, tones, ways} from '@testing/driveOn';

import {distanceM} from '@/engine/geo/measure';

import {MapBuilder} from '../../../../tools/maps/MapBuilder';

const SEEDS = [1, 2, 3, 4, 5];
const motorway = {highway: 'motorway', maxspeed: '120'};

describe('choosing the road', () => {
  test.each(SEEDS)(
    'report 1: a flyover keeps its limit over a slower street (seed %i)',
    async seed => {
      const map = new MapBuilder();
      map.road(
        [
          [-1000, 0],
          [1000, 0],
        ],
        {...motorway, bridge: 'yes'},
      );
      map.road(
        [
          [-300, -60],
          [-100, -3],
          [100, 3],
          [300, 60],
        ],
        {maxspeed: '40'},
      );
      const drive = await driveOn(
        map,
        [
          [-1000, 0],
          [1000, 0],
        ],
        {kmh: 115, driftM: 8, seed},
      );
      expect(signs(drive)).toEqual([120]);
      expect(tones(drive)).toEqual([]);
    },
  );

  test.each(SEEDS)(
    'report 2: a lane beside a main road does not borrow its limit (seed %i)',
    async seed => {
      const map = new MapBuilder();
      map.road(
        [
          [0, 0],
          [1000, 0],
        ],
        {highway: 'primary', maxspeed: '60'},
      );
      const lane = map.road([
        [0, 200],
        [0, 20],
        [1000, 20],
      ]);
      const drive = await driveOn(
        map,
        [
          [0, 200],
          [0, 20],
          [1000, 20],
        ],
        {kmh: 30, driftM: 4, seed},
      );
      expect(ways(drive)).toEqual([lane]);
      expect(signs(drive)).toEqual([null]);
    },
  );

  test.each(SEEDS)(
    'a slip road takes over soon after it parts, and never before (seed %i)',
    async seed => {
      const map = new MapBuilder();
      map.road(
        [
          [0, 0],
          [600, 0],
          [1500, 0],
        ],
        motorway,
      );
      map.road(
        [
          [600, 0],
          [800, 25],
          [1100, 150],
        ],
        {highway: 'motorway_link', oneway: 'yes', maxspeed: '60'},
      );
      const plan = {kmh: 90, driftM: 4, seed};
      const leaving = await driveOn(
        map,
        [
          [0, 0],
          [600, 0],
          [800, 25],
          [1100, 150],
        ],
        plan,
      );
      expect(signs(between(leaving, 0, 580))).toEqual([120]);
      expect(signs(between(leaving, 850))).toEqual([60]);
      const staying = await driveOn(
        map,
        [
          [0, 0],
          [1500, 0],
        ],
        plan,
      );
      expect(signs(staying)).not.toContain(60);
    },
  );

  test('two roads that fit equally well show a limit only if they share it', async () => {
    const signsBeside = (maxspeed: string) => {
      const map = new MapBuilder();
      map.road(
        [
          [0, 3],
          [500, 3],
        ],
        {maxspeed: '50'},
      );
      map.road(
        [
          [0, -3],
          [500, -3],
        ],
        {maxspeed},
      );
      return driveOn(
        map,
        [
          [0, 0],
          [500, 0],
        ],
        {kmh: 40},
      ).then(signs);
    };
    expect(await signsBeside('30')).toEqual([null]);
    expect(await signsBeside('50')).toEqual([50]);
  });

  test('a long wait at a red light changes neither road nor heading', async () => {
    const map = new MapBuilder();
    const main = map.road(
      [
        [0, 0],
        [300, 0],
        [600, 0],
      ],
      {maxspeed: '50'},
    );
    map.road(
      [
        [300, -200],
        [300, 0],
        [300, 200],
      ],
      {maxspeed: '30'},
    );
    map.road(
      [
        [0, 15],
        [280, 15],
      ],
      {maxspeed: '20'},
    );
    const drive = await driveOn(
      map,
      [
        [0, -100],
        [0, 0],
        [600, 0],
      ],
      {kmh: 45, driftM: 10, stops: [{atM: 392, seconds: 180}]},
    );
    const waiting = between(drive, 392, 392).slice(1);
    expect(waiting.length).toBeGreaterThan(170);
    expect(ways(waiting)).toEqual([main]);
    expect(signs(waiting)).toEqual([50]);
    expect(new Set(waiting.map(({view}) => view.car?.headingDeg)).size).toBe(1);
  });

  test('a queue too slow to show a speed still reaches the next limit', async () => {
    const map = new MapBuilder();
    map.road(
      [
        [0, 0],
        [300, 0],
      ],
      {maxspeed: '80'},
    );
    map.road(
      [
        [300, 0],
        [600, 0],
      ],
      {maxspeed: '50'},
    );
    const drive = await driveOn(
      map,
      [
        [0, 0],
        [450, 0],
      ],
      {kmh: alongM => (alongM < 200 ? 40 : 1.5)},
    );
    expect(signs(between(drive, 0, 280))).toEqual([80]);
    expect(signs(between(drive, 370))).toEqual([50]);
  });

  test('after a U-turn the other direction’s limit applies', async () => {
    const map = new MapBuilder();
    map.road(
      [
        [0, 0],
        [1000, 0],
      ],
      {'maxspeed:forward': '70', 'maxspeed:backward': '50'},
    );
    const drive = await driveOn(
      map,
      [
        [0, 2],
        [500, 2],
        [504, -2],
        [500, -6],
        [0, -2],
      ],
      {kmh: 45, driftM: 3},
    );
    expect(signs(between(drive, 0, 495))).toEqual([70]);
    expect(signs(between(drive, 535))).toEqual([50]);
  });

  test('an unmapped road has no limit, and the next mapped one is found again', async () => {
    const map = new MapBuilder();
    map.road(
      [
        [0, 0],
        [1000, 0],
      ],
      {maxspeed: '50'},
    );
    map.road(
      [
        [0, 500],
        [1000, 500],
      ],
      {maxspeed: '80'},
    );
    const drive = await driveOn(
      map,
      [
        [0, 0],
        [300, 0],
        [300, 500],
        [900, 500],
      ],
      {kmh: 40, driftM: 4},
    );
    expect(signs(drive)).toEqual([50, null, 80]);
    expect(signs(between(drive, 335, 770))).toEqual([null]);
    expect(signs(between(drive, 860))).toEqual([80]);
    for (const {view, truth} of between(drive, 335, 770)) {
      expect(distanceM(view.car!.position, truth.position)).toBeLessThan(20);
    }
  });

  test('a car park beside a road does not get the road’s limit', async () => {
    const map = new MapBuilder();
    map.road(
      [
        [0, 0],
        [1000, 0],
      ],
      {highway: 'primary', maxspeed: '80'},
    );
    const drive = await driveOn(
      map,
      [
        [0, 0],
        [300, 0],
        [300, 40],
        [420, 40],
        [420, 55],
        [310, 55],
      ],
      {
        kmh: alongM => (alongM < 280 ? 60 : 15),
        driftM: 3,
      },
    );
    expect(signs(between(drive, 330))).toEqual([null]);
  });

  test('a wrong first guess is given up', async () => {
    const map = new MapBuilder();
    const right = map.road(
      [
        [0, 0],
        [1500, 0],
      ],
      {maxspeed: '50'},
    );
    const wrong = map.road(
      [
        [0, 35],
        [1500, 35],
      ],
      {maxspeed: '80'},
    );
    // The receiver starts 35 m out, and takes ten seconds to settle.
    const drive = await driveOn(
      map,
      [
        [0, 35],
        [100, 35],
        [250, 0],
        [1500, 0],
      ],
      {kmh: 50},
    );
    expect(ways(drive)).toEqual([wrong, right]);
    expect(signs(between(drive, 450))).toEqual([50]);
  });

  test('the route is only a hint: a car that leaves it is matched where it is', async () => {
    const map = new MapBuilder();
    map.road(
      [
        [0, 0],
        [400, 0],
        [1200, 0],
      ],
      {maxspeed: '80'},
    );
    const side = map.road(
      [
        [400, 0],
        [500, 30],
        [1200, 30],
      ],
      {maxspeed: '30'},
    );
    const drive = await driveOn(
      map,
      [
        [0, 0],
        [400, 0],
        [500, 30],
        [1200, 30],
      ],
      {
        kmh: 30,
        driftM: 3,
        route: [
          [0, 0],
          [1200, 0],
        ],
      },
    );
    expect(ways(between(drive, 480))).toEqual([side]);
    expect(signs(between(drive, 510))).toEqual([30]);
  });

  test('a car going the wrong way up a one-way street is still on that street', async () => {
    const map = new MapBuilder();
    const street = map.road(
      [
        [600, 0],
        [0, 0],
      ],
      {oneway: 'yes', maxspeed: '30'},
    );
    expect(
      ways(
        await driveOn(
          map,
          [
            [0, 0],
            [600, 0],
          ],
          {kmh: 25},
        ),
      ),
    ).toEqual([street]);
  });

  test('the match carries on unbroken from cell to cell, and over the 180th meridian', async () => {
    const map = new MapBuilder({lat: -16.79, lon: 179.97});
    const road = map.road(
      [
        [0, 0],
        [3000, 0],
        [3400, 0],
        [9000, 0],
      ],
      {maxspeed: '80'},
    );
    const drive = await driveOn(
      map,
      [
        [0, 0],
        [9000, 0],
      ],
      {kmh: 80, driftM: 4},
    );
    expect(ways(drive)).toEqual([road]);
    expect(signs(drive)).toEqual([80]);
    const {view, truth} = drive.at(-1)!;
    expect(view.car!.position.lon).toBeLessThan(0);
    expect(view.car!.odometerM / truth.alongM).toBeCloseTo(1, 2);
  });
});

describe('tunnels', () => {
  const tunnelMap = () => {
    const map = new MapBuilder();
    map.road(
      [
        [0, 0],
        [500, 0],
      ],
      {highway: 'trunk', maxspeed: '100'},
    );
    map.road(
      [
        [500, 0],
        [1500, 0],
        [1500, 1000],
      ],
      {highway: 'trunk', maxspeed: '80', tunnel: 'yes'},
    );
    map.road(
      [
        [1500, 1000],
        [1500, 1500],
      ],
      {highway: 'trunk', maxspeed: '100'},
    );
    map.road(
      [
        [1515, 600],
        [1515, 1500],
      ],
      {maxspeed: '30'},
    );
    return map;
  };
  const through = [
    [0, 0],
    [1500, 0],
    [1500, 1500],
  ] as [number, number][];

  test('the limit and the place run on as an estimate, without a speed', async () => {
    const drive = await driveOn(tunnelMap(), through, {
      kmh: 72,
      gaps: [[500, 2500]],
    });
    const inside = between(drive, 580, 2200);
    expect(signs(inside)).toEqual([80]);
    for (const {view} of inside) {
      expect(view).toMatchObject({
        speedKmh: null,
        car: {estimated: true, trusted: false, moving: true},
      });
    }
    expect(signs(between(drive, 2530))).toEqual([100]);
  });

  test.each([40, 72, 100])(
    'its length counts once, though the car does %i km/h inside',
    async kmh => {
      const drive = await driveOn(tunnelMap(), [...through, [1500, 6000]], {
        kmh: alongM => (alongM > 520 && alongM < 2400 ? kmh : 72),
        gaps: [[500, 2500]],
      });
      const {view, truth} = drive.at(-1)!;
      expect(Math.abs(view.car!.odometerM - truth.alongM)).toBeLessThan(
        kmh > 72 ? 250 : 40,
      );
    },
  );

  test('the car’s own speed stays on the glass and keeps the place exact', async () => {
    const drive = await driveOn(tunnelMap(), through, {
      kmh: alongM => (alongM > 600 ? 30 : 72),
      gaps: [[500, 2500]],
      config: {useEcuSpeed: true},
      also: ({at, speedMs}) => [
        {
          type: 'obd',
          sample: {
            at,
            speedKmh: Math.round(speedMs * 3.6),
            rpm: null,
            coolantC: null,
            voltage: null,
          },
        },
      ],
    });
    for (const {view, truth} of between(drive, 520, 2480)) {
      expect(view.speedKmh).toBe(Math.round(truth.speedMs * 3.6));
      expect(distanceM(view.car!.position, truth.position)).toBeLessThan(25);
    }
  });

  test('report 10: signal lost before a chain of tunnels is shown and never spoken', async () => {
    const drive = await driveOn(tunnelMap(), through, {
      kmh: 72,
      gaps: [
        [300, 900],
        [960, 1400],
      ],
    });
    expect(
      between(drive, 360, 880).every(({view}) => view.car?.estimated),
    ).toBe(true);
    expect(signs(between(drive, 0, 1400))).toEqual([100, 80]);
    expect([...spoken(drive), ...tones(drive)]).toEqual([]);
  });

  test('in the open an estimate soon ends, and takes the limit with it', async () => {
    const map = new MapBuilder();
    map.road(
      [
        [0, 0],
        [4000, 0],
      ],
      {maxspeed: '80'},
    );
    const drive = await driveOn(
      map,
      [
        [0, 0],
        [4000, 0],
      ],
      {kmh: 72, gaps: [[500, 3000]]},
    );
    for (const {view} of between(drive, 1200, 2950)) {
      expect(view).toMatchObject({
        limit: null,
        car: {estimated: false, trusted: false, wayId: null},
      });
    }
    expect(signs(drive)).toEqual([80, null, 80]);
    expect(drive.at(-1)!.view.car!.odometerM).toBeCloseTo(
      drive.at(-1)!.truth.alongM,
      -1,
    );
  });

  test('past a fork underground there is no limit, unless the route says which way', async () => {
    const map = new MapBuilder();
    const tunnel = {highway: 'trunk', tunnel: 'yes', oneway: 'yes'};
    map.road(
      [
        [0, 0],
        [600, 0],
      ],
      {...tunnel, maxspeed: '80'},
    );
    map.road(
      [
        [600, 0],
        [1500, 100],
      ],
      {...tunnel, maxspeed: '70'},
    );
    map.road(
      [
        [600, 0],
        [1500, -100],
      ],
      {...tunnel, maxspeed: '50'},
    );
    const path = [
      [0, 0],
      [600, 0],
      [1500, -100],
    ] as [number, number][];
    const plan = {kmh: 50, gaps: [[200, 2000]] as [number, number][]};
    expect(signs(await driveOn(map, path, plan))).toEqual([80, null]);
    const guided = await driveOn(map, path, {...plan, route: path});
    expect(signs(between(guided, 0, 1400))).toEqual([80, 50]);
  });
});
