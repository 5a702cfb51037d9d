import type {RoadGraph} from '@/engine/graph';
import type {Job} from '@/engine/jobs/job';
import {RouteLine} from '@/engine/steps/RouteLine';
import {reviseSteps} from '@/engine/steps/reviseSteps';
import type {Step} from '@/models/Route';

import type {Itinerary} from './Itinerary';

const BEHIND_M = 250;
const AHEAD_M = 3500;
/** The stretch ahead is derived again when this little of it is left. */
const RESERVE_M = 2200;
/** The work is spread over several fixes, so that none of them is slow. */
const SLICES_PER_UPDATE = 8;

/**
 * Keeps the steps ahead derived from the detailed roads around the car. A route
 * may have been made before they were stored, or from major roads alone.
 */
export class StepReviser {
  private itinerary: Itinerary | null = null;
  private line: RouteLine | null = null;
  private graph: RoadGraph | null = null;
  private job: Job<Step[]> | null = null;
  private revisedToM = -Infinity;

  setRoads(graph: RoadGraph | null): void {
    if (graph !== this.graph) {
      this.graph = graph;
      this.revisedToM = -Infinity;
    }
  }

  update(itinerary: Itinerary, alongM: number): void {
    if (itinerary !== this.itinerary) {
      this.itinerary = itinerary;
      this.line = this.job = null;
      this.revisedToM = -Infinity;
    }
    const {route} = itinerary;
    if (!this.job && this.graph && alongM + RESERVE_M > this.revisedToM) {
      const line = (this.line ??= new RouteLine(route.polyline));
      this.revisedToM = alongM + AHEAD_M;
      this.job = reviseSteps(
        route.steps,
        line,
        this.graph,
        Math.max(0, alongM - BEHIND_M),
        Math.min(line.lengthM, this.revisedToM),
      );
    }
    for (let slice = 0; this.job && slice < SLICES_PER_UPDATE; slice++) {
      const result = this.job.next();
      if (result.done) {
        this.job = null;
        itinerary.revise({...route, steps: result.value});
      }
    }
  }
}
