export { FindDateScreen as default } from '../../../features/find-date/find-date-screen';
