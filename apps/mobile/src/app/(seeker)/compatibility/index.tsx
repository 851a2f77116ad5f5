export { PeopleScreen as default } from '../../../features/compatibility/people-screen';
