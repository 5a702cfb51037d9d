import type {Wgs84} from '@/engine/geo/coordinate';
import type {SearchResult} from '@/models/Place';

export interface PlaceSearch {
  /** Best first, named in the app's language. Rejects with a `ServiceError`. */
  search(query: string, near: Wgs84): Promise<SearchResult[]>;
}
