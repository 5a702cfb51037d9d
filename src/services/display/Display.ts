import type {CarProfile} from '@/models/CarProfile';

export interface GlassMode {
  orientation: CarProfile['orientation'];
  brightness: number;
  hdr: boolean;
}

export interface Display {
  /**
   * Keeps the screen awake, locked to one orientation, without system bars and
   * at this brightness. Null gives it all back, and so does backgrounding for
   * as long as it lasts.
   */
  setGlassMode(mode: GlassMode | null): void;
}
