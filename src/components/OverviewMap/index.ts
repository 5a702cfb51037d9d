export {OverviewMap} from './OverviewMap';
