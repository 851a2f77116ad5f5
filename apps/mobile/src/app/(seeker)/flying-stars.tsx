export { FlyingStarsScreen as default } from '../../features/flying-stars/flying-stars-screen';
