export { NewPersonScreen as default } from '../../../features/profile/person-screen';
