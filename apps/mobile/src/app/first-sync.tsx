export { FirstSyncScreen as default } from '../features/sign-in/first-sync-screen';
