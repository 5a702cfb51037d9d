export {CarLaunchScreen} from './CarLaunchScreen';
