export { ConsentsScreen as default } from '../../../features/settings/consents-screen';
