export {TripsScreen} from './TripsScreen';
