import type { ReactNode } from 'react';

import type { Scene } from './draw-scene';
import type { MapTarget } from './plan-map';

/** What one tab of the plan screen puts on the plan and under it. */
export interface TabContent {
  /** Replaces parts of the default scene, which is the plan under this year's stars. */
  scene: Partial<Scene>;
  targets?: MapTarget[];
  control?: ReactNode;
  details: ReactNode;
  /** The gist of `details`, repeated above the footer when `details` may be scrolled out of view. */
  headline?: string;
  footer?: ReactNode;
}
