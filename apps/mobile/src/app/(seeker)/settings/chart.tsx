export { ChartScreen as default } from '../../../features/profile/chart-screen';
