import { memo } from 'react';
import { Path } from 'react-native-svg';
import type { Stroke } from '../../../shared/domain/sketch';
import { groupStrokes } from '../domain/strokePath';

export const STROKE_PATH_PROPS = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

const MemoizedPath = memo(Path);

interface StrokePathsProps {
  strokes: readonly Stroke[];
  /** In sketch units. */
  minStrokeWidth?: number;
}

/** The children of an `Svg` whose `viewBox` is in sketch units. */
export function StrokePaths({ strokes, minStrokeWidth = 0 }: StrokePathsProps) {
  return groupStrokes(strokes).map(({ color, width, pathData }, index) => (
    <MemoizedPath
      key={index}
      {...STROKE_PATH_PROPS}
      d={pathData}
      stroke={color}
      strokeWidth={Math.max(width, minStrokeWidth)}
    />
  ));
}
