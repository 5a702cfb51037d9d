export {PlacesScreen} from './PlacesScreen';
