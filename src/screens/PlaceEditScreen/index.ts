export {PlaceEditScreen} from './PlaceEditScreen';
