import type { SharedValue } from 'react-native-reanimated';
import type { BarDrag, DragMode } from '../domain/barDrag';
import type { HitTarget, HitTestRows, Point } from '../domain/hitTest';
import type { GanttMetrics } from '../domain/metrics';
import type { ScrollBounds } from '../domain/scrollTargets';

/** The state at the moment when the finger came down. */
export interface TouchStart extends Point {
  centerDay: number;
  target: HitTarget | null;
}

export interface ActiveDrag {
  rowIndex: number;
  mode: DragMode;
  /** The finger's current x in the viewport. */
  pointerX: number;
  autoScrollDirection: number;
}

/** These run on the React Native runtime. */
export interface GestureCallbacks {
  onTap: (target: HitTarget | null) => void;
  onSelect: (rowIndex: number) => void;
  onDrag: (rowIndex: number, drag: BarDrag) => void;
  onDrop: (rowIndex: number, drag: BarDrag) => void;
}

/** Everything that the gesture worklets capture. Its size does not depend on the plan. */
export interface GestureContext extends GestureCallbacks {
  metrics: GanttMetrics;
  bounds: ScrollBounds;
  centerDay: SharedValue<number>;
  topRow: SharedValue<number>;
  hitTestRows: SharedValue<HitTestRows>;
  /** The number of axes on which momentum is running. */
  momentumCount: SharedValue<number>;
  /** Null when the touch can only scroll. */
  touchStart: SharedValue<TouchStart | null>;
  activeDrag: SharedValue<ActiveDrag | null>;
}
