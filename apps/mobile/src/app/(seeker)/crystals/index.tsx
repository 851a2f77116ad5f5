export { CrystalsScreen as default } from '../../../features/crystals/crystals-screen';
