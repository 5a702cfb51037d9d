export {HudScreen} from './HudScreen';
