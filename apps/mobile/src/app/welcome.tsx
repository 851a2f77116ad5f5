import { use } from 'react';

import { WelcomeScreen } from '../features/welcome/welcome-screen';
import { LoadedAppContext } from '../startup/startup';

export default function WelcomeRoute() {
  return <WelcomeScreen endReason={use(LoadedAppContext)?.client.session.endReason} />;
}
