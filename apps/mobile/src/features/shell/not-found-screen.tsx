import { Redirect } from 'expo-router';

import { useSession } from '../../data/client-context';

/** An unknown link opens Today, or Welcome for a guest. */
export function NotFoundScreen() {
  return <Redirect href={useSession().profile ? '/' : '/welcome'} />;
}
