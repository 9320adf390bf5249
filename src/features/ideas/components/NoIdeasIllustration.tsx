import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { STROKE_COLORS, useTheme } from '../../../shared/ui';

const HOUSE_PATH =
  'M20 66Q42 42 68 28Q94 44 116 68M29 58Q27 88 29 114Q68 116 107 114Q109 88 107 60M56 114Q55 96 57 83Q68 81 79 83Q81 98 80 114';
const WINDOWS_PATH = 'M37 69l14 -1l1 15l-14 1zM86 68l14 1l-1 15l-14 -1z';
const GARDEN_PATH =
  'M11 122Q68 127 126 120M42 113V101q-7 0 -8 -8q7 0 8 8q1 -8 8 -8q-1 8 -8 8M94 113V102q-7 0 -8 -8q7 0 8 8q1 -8 8 -8q-1 8 -8 8';
const SUN_RAYS_PATH = 'M113 16v-5M103 20l-3 -3M123 20l3 -3M126 30h4';

/** A written note behind a sketch of a house. */
export function NoIdeasIllustration() {
  const { colors } = useTheme();
  const cardProps = { width: 136, height: 140, rx: 16, stroke: colors.border };
  const lineProps = { x: 16, height: 8, rx: 4, fill: colors.border };
  return (
    <View aria-hidden>
      <Svg width={256} height={170}>
        <G transform="translate(4 30) rotate(-8)">
          <Rect {...cardProps} height={134} fill={colors.surface} />
          <Rect {...lineProps} y={22} width={70} fill={colors.ganttTaskFill} />
          <Rect {...lineProps} y={42} width={92} />
          <Rect {...lineProps} y={62} width={80} />
          <Rect {...lineProps} y={82} width={52} />
        </G>
        <G transform="translate(118 4) rotate(7)">
          <Rect {...cardProps} fill={colors.canvasBackground} />
          <G
            fill="none"
            strokeWidth={2.25}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d={HOUSE_PATH} stroke={STROKE_COLORS.black} />
            <Path d={WINDOWS_PATH} stroke={STROKE_COLORS.blue} />
            <Path d={GARDEN_PATH} stroke={STROKE_COLORS.green} />
            <Path d={SUN_RAYS_PATH} stroke={STROKE_COLORS.orange} />
            <Circle cx={113} cy={30} r={7} stroke={STROKE_COLORS.orange} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
