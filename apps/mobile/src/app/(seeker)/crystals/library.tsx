export { CrystalLibraryScreen as default } from '../../../features/crystals/crystal-library-screen';
