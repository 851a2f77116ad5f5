export { EditPersonScreen as default } from '../../../features/profile/person-screen';
