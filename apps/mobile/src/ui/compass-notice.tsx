import { Notice } from './notice';

type Props = {
  status: 'unsupported' | 'idle' | 'starting' | 'denied' | 'failed' | 'active';
  needsCalibration?: boolean;
  openSettings?: () => Promise<void>;
};

/** Says why the compass gives no trustworthy heading. It renders nothing while all is well. */
export function CompassNotice({ status, needsCalibration, openSettings }: Props) {
  if (status === 'starting') return <Notice text="Finding north. Hold your phone flat." />;
  if (status === 'denied') {
    return (
      <Notice
        kind="failed"
        title="The compass needs your permission"
        text="Allow it in your phone’s settings. Only the direction is read, and your location is never saved."
        openSettings={openSettings}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Notice
        kind="failed"
        title="No compass reading"
        text="This device may not have a compass. A map of your street will show you which way is north."
      />
    );
  }
  if (needsCalibration) {
    return (
      <Notice text="The reading is unsteady. Step away from metal, and wave your phone in a figure of eight." />
    );
  }
  return null;
}
