export { NewPlanScreen as default } from '../../../../features/planner/setup/new-plan-screen';
