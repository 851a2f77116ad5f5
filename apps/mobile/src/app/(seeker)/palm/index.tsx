export { PalmCaptureScreen as default } from '../../../features/photo-readings/palm/palm-capture-screen';
