export { HomeScreen as default } from '../../../features/bagua/home-screen';
