export { FiveElementsScreen as default } from '../../features/five-elements/five-elements-screen';
