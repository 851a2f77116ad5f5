export { KuaScreen as default } from '../features/kua/kua-screen';
