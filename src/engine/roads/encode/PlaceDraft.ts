import type {Tags} from '../cell';
import {packSections} from '../format/container';
import {TagWriter} from '../format/tagTable';
import type {Point} from '../osm';
import {isPlaceKey, isStreetKey} from '../tags/kept';

/** A street gets one entry in each square of this side (about 200 m) that holds the middle of one of its ways. */
const STREET_SPACING = 20_000;

export class PlaceDraft {
  private readonly lat: number[] = [];
  private readonly lon: number[] = [];
  private readonly tags = new TagWriter();
  private readonly streets = new Set<string>();

  add({lat, lon}: Point, tags: Tags, keeps = isPlaceKey): void {
    this.lat.push(lat);
    this.lon.push(lon);
    this.tags.add(tags, keeps);
  }

  addStreet(point: Point, tags: Tags): void {
    const square = `${Math.floor(point.lat / STREET_SPACING)} ${Math.floor(point.lon / STREET_SPACING)} ${tags.name}`;
    if (!this.streets.has(square)) {
      this.streets.add(square);
      this.add(point, tags, isStreetKey);
    }
  }

  encode(layer: 'places' | 'towns'): Uint8Array {
    return packSections(layer, {
      lat: this.lat,
      lon: this.lon,
      ...this.tags.finish(),
    });
  }
}
