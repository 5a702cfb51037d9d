export {TripDetailScreen} from './TripDetailScreen';
