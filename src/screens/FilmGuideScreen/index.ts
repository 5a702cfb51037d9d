export {FilmGuideScreen} from './FilmGuideScreen';
