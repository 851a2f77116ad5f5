export { ChangeoverScreen as default } from '../../../../features/planner/changeover-screen';
