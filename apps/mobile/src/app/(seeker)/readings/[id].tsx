export { ReadingScreen as default } from '../../../features/history/reading-screen';
