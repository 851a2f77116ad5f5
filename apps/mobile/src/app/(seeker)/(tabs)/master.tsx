export { MasterScreen as default } from '../../../features/master/master-screen';
