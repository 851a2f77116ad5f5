export { OracleScreen as default } from '../../../features/oracle/oracle-screen';
