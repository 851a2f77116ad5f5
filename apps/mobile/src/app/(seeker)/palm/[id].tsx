export { PalmReadingScreen as default } from '../../../features/photo-readings/palm/palm-reading-screen';
