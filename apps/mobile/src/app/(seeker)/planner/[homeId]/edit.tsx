export { EditorScreen as default } from '../../../../features/planner/editor/editor-screen';
