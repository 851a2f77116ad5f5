export { LuckyScreen as default } from '../../features/lucky/lucky-screen';
