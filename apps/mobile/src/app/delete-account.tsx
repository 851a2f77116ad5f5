export { AccountDeletionScreen as default } from '../features/legal/account-deletion-screen';
