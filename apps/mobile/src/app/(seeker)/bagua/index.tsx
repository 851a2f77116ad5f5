export { BaguaScreen as default } from '../../../features/bagua/bagua-screen';
