export {RoutePreviewScreen} from './RoutePreviewScreen';
