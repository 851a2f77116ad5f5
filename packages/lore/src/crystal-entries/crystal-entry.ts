import type { Branch } from '@fsf/metaphysics';

export type CrystalEntry = {
  /** Stored in users' collections, so it must never change. */
  id: string;
  name: string;
  zodiacs: Branch[];
  /** What the stone is kept as a reminder of. Completes "A stone for …". Never a health claim. */
  use: string;
  placement: string;
  careKind: 'washable' | 'fades' | 'wipeOnly' | 'soft' | 'rusts' | 'toxicDust';
  look: {
    shape:
      | 'point'
      | 'prism'
      | 'cluster'
      | 'cube'
      | 'gem'
      | 'tumbled'
      | 'sphere'
      | 'egg'
      | 'drop'
      | 'disc'
      | 'geode';
    pattern: 'plain' | 'banded' | 'speckled' | 'veined';
    light: string;
    dark: string;
  };
};
