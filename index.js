import {registerRootComponent} from 'expo';

import {createServices} from '@/services/createServices';
import {setUpPhone} from '@/services/setUpPhone';

import {App} from './App';

const services = createServices();
setUpPhone(services);

registerRootComponent(() => <App services={services} />);
