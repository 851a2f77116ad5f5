export { FacingScreen as default } from '../../../../features/planner/setup/facing-screen';
