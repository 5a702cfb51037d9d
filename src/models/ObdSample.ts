/** The adapter's fresh readings. One that is unsupported or stale is null. */
export interface ObdSample {
  rpm: number | null;
  coolantC: number | null;
  voltage: number | null;
  speedKmh: number | null;
  at: number;
}
