export { SpreadScreen as default } from '../../../features/oracle/spread-screen';
