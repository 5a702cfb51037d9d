export {Paywall} from './Paywall';
