import './web';
