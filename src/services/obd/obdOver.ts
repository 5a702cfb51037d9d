import {AdapterLink, type LinkListener} from './AdapterLink';
import {type Adapter, type Obd, type ObdStatus, SCAN_MS} from './Obd';
import type {Radio} from './Radio';

interface SharedLink {
  listeners: Set<LinkListener>;
  status: ObdStatus;
  stop: AbortController;
  ended: Promise<void>;
}

const ADAPTER_NAME =
  /obd|elm|v-?link|veepeak|vgate|icar|konnwei|viecar|carista/i;

/** Likely adapters first; otherwise as they were found, so that no row moves under a finger. */
const likelyFirst = (adapters: Adapter[]): Adapter[] => [
  ...adapters.filter(({name}) => ADAPTER_NAME.test(name)),
  ...adapters.filter(({name}) => !ADAPTER_NAME.test(name)),
];

export function obdOver(radio: Radio): Obd {
  const links = new Map<string, SharedLink>();

  /** An adapter takes one connection, so a drive and the pairing screen share it. */
  function linkTo(deviceId: string): SharedLink {
    const last = links.get(deviceId);
    if (last && !last.stop.signal.aborted) {
      return last;
    }
    const listeners = new Set<LinkListener>();
    const stop = new AbortController();
    const toAll: LinkListener = {
      onSample: sample => listeners.forEach(one => one.onSample(sample)),
      onStatus(status) {
        link.status = status;
        listeners.forEach(one => one.onStatus(status));
      },
    };
    const ended = Promise.resolve(last?.ended).then(() =>
      new AdapterLink(radio, deviceId, toAll, stop.signal).run(),
    );
    const link: SharedLink = {listeners, status: 'connecting', stop, ended};
    links.set(deviceId, link);
    return link;
  }

  return {
    isAllowed: () => radio.isAllowed(),

    async scan(onFound, signal) {
      const found = new Map<string, Adapter>();
      const until = new AbortController();
      const end = (): void => until.abort();
      let timer: ReturnType<typeof setTimeout> | undefined;
      signal.addEventListener('abort', end);
      try {
        // The time that the driver takes over the system's question does not count.
        await radio.request();
        timer = setTimeout(end, SCAN_MS);
        await radio.scan(adapter => {
          found.set(adapter.id, adapter);
          onFound(likelyFirst([...found.values()]));
        }, until.signal);
      } finally {
        clearTimeout(timer);
        signal.removeEventListener('abort', end);
      }
    },

    watch(deviceId, onSample, onStatus = () => {}) {
      const link = linkTo(deviceId);
      const listener = {onSample, onStatus};
      link.listeners.add(listener);
      onStatus(link.status);
      return () => {
        link.listeners.delete(listener);
        if (!link.listeners.size) {
          link.stop.abort();
        }
      };
    },
  };
}
