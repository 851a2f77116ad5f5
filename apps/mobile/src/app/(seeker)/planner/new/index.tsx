export { TemplateScreen as default } from '../../../../features/planner/setup/template-screen';
