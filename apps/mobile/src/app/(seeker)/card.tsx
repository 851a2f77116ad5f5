export { DailyCardScreen as default } from '../../features/oracle/daily-card-screen';
