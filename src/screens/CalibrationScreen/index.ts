export {CalibrationScreen} from './CalibrationScreen';
