export { HomeLayout as default } from '../../../../features/planner/home-layout';
