export { CardScreen as default } from '../../../features/oracle/card-screen';
