export { HouseholdScreen as default } from '../../../../features/planner/setup/household-screen';
