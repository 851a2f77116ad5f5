export { HomesScreen as default } from '../../../features/planner/homes-screen';
