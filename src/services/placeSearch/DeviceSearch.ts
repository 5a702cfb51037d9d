import type {Wgs84} from '@/engine/geo/coordinate';
import {keyAt} from '@/engine/roads/grid';
import {type Findings, findPlaces} from '@/engine/search/findPlaces';
import {loadPinyin} from '@/engine/search/pinyin';
import type {Locale} from '@/models/Language';
import type {SearchResult} from '@/models/Place';
import {
  ServiceError,
  type ServiceFailure,
  answerInTime,
} from '@/services/ServiceError';
import type {Unsubscribe} from '@/services/Unsubscribe';
import {runJob} from '@/services/jobs/runJob';
import type {RoadData} from '@/services/roadData/RoadData';

import {IndexShelf} from './IndexShelf';
import type {PlaceSearch} from './PlaceSearch';
import {readerAt} from './readerAt';
import {
  type Ring,
  type Surroundings,
  nearestFirst,
  ringsOfTown,
  surroundingsOf,
} from './surroundings';

/** Places kept indexed. What an imported area has beyond that is read anew when nothing nearer matches. */
const MAX_KEPT_PLACES = 600_000;
/** Downloads may add to a full shelf; at this share of the limit it is emptied. */
const OVERFULL = 1.25;
const KEYS_PER_READ = 32;

/** What is known from one position. */
interface Outlook extends Surroundings {
  key: string;
  shelf: IndexShelf;
  /** Settles when what is stored nearby is indexed. */
  nearby: Promise<unknown>;
  /** Settles when the imported areas are, with the keys that had no room. */
  areas: Promise<string[]>;
}

const isGood = ({best}: Findings): boolean =>
  best === 'exact' || best === 'fair';

/** Searches the cells on the phone. The server is asked for boxes, and never sees the text. */
export class DeviceSearch implements PlaceSearch {
  private outlook: Outlook | null = null;
  private sourcesChanged = false;
  private downloads = 0;
  private latestSearch = 0;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly roadData: RoadData,
    private readonly locale: () => Locale,
    private readonly maxKeptPlaces = MAX_KEPT_PLACES,
  ) {
    roadData.onChange(() => {
      this.sourcesChanged ||= this.downloads === 0;
    });
  }

  /** Resolves once all that is stored is indexed. */
  async prepare(near: Wgs84): Promise<void> {
    // The borders and the dictionary load at their first use, which should not be a keystroke.
    const {country} = readerAt(near, this.locale());
    if (
      this.locale().startsWith('zh') ||
      /^(CN|TW|HK|MO)$/.test(country ?? '')
    ) {
      await runJob(loadPinyin());
    }
    await this.outlookFrom(near).areas;
  }

  /** Frees the indexes. */
  release(): void {
    this.outlook = null;
  }

  onMorePlaces(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async search(text: string, near: Wgs84): Promise<SearchResult[]> {
    let known: SearchResult[] = [];
    let answered = false;
    try {
      return await answerInTime(
        new Promise((resolve, reject) =>
          this.widen(text, near, resolve, findings => {
            known = findings.results;
            if (answered) {
              this.listeners.forEach(listener => listener());
            } else if (isGood(findings)) {
              resolve(known);
            }
          }).then(resolve, reject),
        ),
      );
    } catch (error) {
      if (known.length) {
        return known;
      }
      throw error;
    } finally {
      answered = true;
    }
  }

  /** Searches what is at hand, and again after each new batch of cells, until a newer search takes over. */
  private async widen(
    text: string,
    near: Wgs84,
    answer: (results: SearchResult[]) => void,
    report: (findings: Findings) => void,
  ): Promise<SearchResult[]> {
    const turn = ++this.latestSearch;
    const outlook = this.outlookFrom(near);
    const {shelf} = outlook;
    const reader = readerAt(near, this.locale());
    await outlook.nearby;
    let searched = shelf.indexes;
    let findings = await runJob(findPlaces(searched, text, near, reader));
    report(findings);

    let failure: ServiceFailure | null = null;
    const isOpen = (): boolean =>
      findings.best !== 'exact' && turn === this.latestSearch;
    const searchAgain = async (): Promise<void> => {
      if (searched !== shelf.indexes) {
        searched = shelf.indexes;
        findings = await runJob(findPlaces(searched, text, near, reader));
        report(findings);
      }
    };
    const download = async (ring: Ring): Promise<void> => {
      failure ??= await this.download(shelf, ring);
      await searchAgain();
    };
    const downloadTown = async (): Promise<void> => {
      const {town} = findings;
      for (const ring of town ? ringsOfTown(town.centre, town.radiusM) : []) {
        if (isOpen()) {
          await download(ring);
        }
      }
    };

    const overflow = await outlook.areas;
    await searchAgain();
    await downloadTown();
    for (const ring of outlook.inner) {
      await download(ring);
    }
    await downloadTown();
    for (let at = 0; at < overflow.length && isOpen() && !isGood(findings);) {
      const passing = new IndexShelf(this.roadData);
      await passing.fill('places', overflow.slice(at, (at += KEYS_PER_READ)));
      const all = [...shelf.indexes, ...passing.indexes];
      const further = await runJob(findPlaces(all, text, near, reader));
      findings = further.results.length ? further : findings;
    }
    // A near miss is worth more now than a far town later.
    if (findings.results.length) {
      answer(findings.results);
    }
    for (const ring of outlook.outer) {
      if (isOpen()) {
        await download(ring);
        await downloadTown();
      }
    }
    if (
      failure &&
      !findings.results.length &&
      !shelf.covers('places', outlook.key)
    ) {
      throw new ServiceError(failure);
    }
    return findings.results;
  }

  private async download(
    shelf: IndexShelf,
    {layer, keys, need}: Ring,
  ): Promise<ServiceFailure | null> {
    this.downloads++;
    try {
      return await shelf.fill(layer, keys, need);
    } finally {
      this.downloads--;
    }
  }

  private outlookFrom(near: Wgs84): Outlook {
    const key = keyAt('places', near.lat, near.lon);
    const last = this.outlook;
    const isOverfull =
      !!last && last.shelf.places > this.maxKeptPlaces * OVERFULL;
    if (last?.key === key && !this.sourcesChanged) {
      return last;
    }
    const shelf =
      !last || this.sourcesChanged || isOverfull
        ? new IndexShelf(this.roadData, isOverfull ? undefined : last?.shelf)
        : last.shelf;
    this.sourcesChanged = false;
    const surroundings = surroundingsOf(near);
    const nearby = Promise.all(
      surroundings.stored.map(({layer, keys}) => shelf.fill(layer, keys)),
    );
    const areas = nearby.then(() => this.indexAreas(shelf, near));
    return (this.outlook = {...surroundings, key, shelf, nearby, areas});
  }

  private async indexAreas(shelf: IndexShelf, near: Wgs84): Promise<string[]> {
    const {roadData} = this;
    await shelf.fill('towns', await roadData.importedKeys('towns'));
    const unread = (await roadData.importedKeys('places')).filter(
      key => !shelf.covers('places', key),
    );
    const keys = nearestFirst('places', unread, near);
    while (
      keys.length &&
      shelf.places < this.maxKeptPlaces &&
      shelf === this.outlook?.shelf
    ) {
      await shelf.fill('places', keys.splice(0, KEYS_PER_READ));
    }
    return keys;
  }
}
