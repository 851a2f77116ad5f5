export { FourPillarsScreen as default } from '../../features/four-pillars/four-pillars-screen';
