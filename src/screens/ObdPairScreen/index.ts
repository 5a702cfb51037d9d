export {ObdPairScreen} from './ObdPairScreen';
