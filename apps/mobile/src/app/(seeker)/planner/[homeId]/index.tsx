export { PlanScreen as default } from '../../../../features/planner/advice/plan-screen';
