export {CarProfilesScreen} from './CarProfilesScreen';
