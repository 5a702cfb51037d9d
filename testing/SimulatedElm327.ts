const hex = (value: number, bytes: number) =>
  Math.round(value)
    .toString(16)
    .toUpperCase()
    .padStart(bytes * 2, '0');

/** An adapter in a car with an engine unit and a gearbox unit. Change its fields to make it misbehave. */
export class SimulatedElm327 {
  car = {rpm: 1726, speedKmh: 72, coolantC: 88, voltage: 14.1};
  ignition = true;
  reportsVoltage = true;
  /** Takes commands and never answers. */
  stalled = false;
  /** Refuses every setting, and so goes on echoing, with spaces and without headers. */
  clone = false;
  inRange = true;
  /** Replaces the next replies. */
  readonly garbage: string[] = [];
  readonly commands: string[] = [];
  connections = 0;

  private settings = {E: true, S: true, H: false};
  private hasSearched = false;
  private listener: {onText(text: string): void; onClose(): void} | null = null;

  get isConnected() {
    return this.listener !== null;
  }

  connect(listener: NonNullable<SimulatedElm327['listener']>) {
    if (!this.inRange || this.listener) {
      throw new Error('The adapter cannot be reached.');
    }
    this.connections++;
    this.listener = listener;
  }

  disconnect() {
    const {listener} = this;
    this.listener = null;
    listener?.onClose();
  }

  /** As when the starter motor pulls the voltage down. */
  reboot() {
    this.reset();
    this.garbage.push('LV RESET');
  }

  write(text: string) {
    const command = text.trim();
    this.commands.push(command);
    if (this.stalled) {
      return;
    }
    const echo = this.settings.E ? `${command}\r` : '';
    const body = this.garbage.shift() ?? this.answer(command).join('\r');
    const reply = `${echo}${body}\0\r\r>`;
    const {listener} = this;
    // Fragments of 20 bytes at most, cut at a different place each time.
    const size = 3 + ((this.commands.length * 7) % 18);
    setTimeout(() => {
      for (
        let at = 0;
        at < reply.length && this.listener === listener;
        at += size
      ) {
        listener?.onText(reply.slice(at, at + size));
      }
    }, 30);
  }

  private reset() {
    this.settings = {E: true, S: true, H: false};
    this.hasSearched = false;
  }

  private answer(command: string): string[] {
    if (command === 'ATZ') {
      this.reset();
      return ['', 'ELM327 v1.5'];
    }
    if (command === 'ATRV') {
      return [`${this.car.voltage.toFixed(1)}V`];
    }
    if (command.startsWith('AT')) {
      if (!this.clone && /^AT[ESH][01]$/.test(command)) {
        this.settings[command[2] as 'E'] = command[3] === '1';
      }
      return [this.clone ? '?' : 'OK'];
    }
    const searching = this.hasSearched ? [] : ['SEARCHING...'];
    if (!this.ignition) {
      return [
        ...searching,
        this.hasSearched ? 'CAN ERROR' : 'UNABLE TO CONNECT',
      ];
    }
    this.hasSearched = true;
    const frames = this.frames(command.slice(2));
    return [...searching, ...(frames.length ? frames : ['NO DATA'])];
  }

  private frames(pid: string): string[] {
    const {rpm, speedKmh, coolantC, voltage} = this.car;
    const engine: Record<string, string | false> = {
      '00': '08180001',
      '20': '00000001',
      '40': this.reportsVoltage ? '40000000' : '00000000',
      '05': hex(coolantC + 40, 1),
      '0C': hex(rpm * 4, 2),
      '0D': hex(speedKmh, 1),
      '42': this.reportsVoltage && hex(voltage * 1000, 2),
    };
    // The gearbox answers first, and with headers on it has figures of its own.
    const gearbox: Record<string, string> = this.settings.H
      ? {'00': '00180000', '0C': hex(rpm * 2, 2), '0D': '00'}
      : {'00': '00180000'};
    return [
      ['7E9', gearbox[pid]],
      ['7E8', engine[pid]],
    ].flatMap(([unit, data]) => {
      if (!data) {
        return [];
      }
      const bytes = `41${pid}${data}`.match(/../g)!;
      const header = this.settings.H ? [unit, hex(bytes.length, 1)] : [];
      return [[...header, ...bytes].join(this.settings.S ? ' ' : '')];
    });
  }
}
