export { DateVerdictScreen as default } from '../../../features/find-date/date-verdict-screen';
