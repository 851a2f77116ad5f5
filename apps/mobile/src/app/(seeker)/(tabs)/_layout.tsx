import { AdSlot } from '../../../features/ads/ad-slot';
import { TabsLayout } from '../../../features/shell/tabs-layout';

export default function TabsRoute() {
  return <TabsLayout adSlot={<AdSlot />} />;
}
