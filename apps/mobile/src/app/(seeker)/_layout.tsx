export { SeekerLayout as default } from '../../features/shell/seeker-layout';
