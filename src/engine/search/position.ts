import {type Wgs84, coordinate} from '@/engine/geo/coordinate';
import {convert} from '@/engine/geo/datum';
import {type PlaceCell, UNITS_PER_DEGREE} from '@/engine/roads/cell';

export const positionIn = (cell: PlaceCell, place: number): Wgs84 =>
  convert(
    coordinate(
      cell.datum,
      cell.lat[place] / UNITS_PER_DEGREE,
      cell.lon[place] / UNITS_PER_DEGREE,
    ),
    'wgs84',
  );
