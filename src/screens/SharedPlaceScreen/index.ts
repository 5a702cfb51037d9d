export {SharedPlaceScreen} from './SharedPlaceScreen';
