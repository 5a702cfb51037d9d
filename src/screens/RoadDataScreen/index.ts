export {RoadDataScreen} from './RoadDataScreen';
