export { DetailsScreen as default } from '../../../../features/planner/details-screen';
