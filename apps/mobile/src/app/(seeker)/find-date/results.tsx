export { ResultsScreen as default } from '../../../features/find-date/results-screen';
