export { CrystalScreen as default } from '../../../features/crystals/crystal-screen';
