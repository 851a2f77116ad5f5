export { PreviewScreen as default } from '../features/welcome/preview-screen';
