import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { IconTile } from './IconTile';
import type { Tone } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';

const WIDTH = 180;
const HEIGHT = 132;

interface IllustrationProps {
  icon: LucideIcon;
  tone?: Tone;
}

/** Two tilted cards behind an icon, for states that have no drawing of their own. */
export function Illustration({ icon, tone }: IllustrationProps) {
  const { colors } = useTheme();
  const cardProps = { rx: 14, fill: colors.surface, stroke: colors.border };
  const lineProps = { height: 7, rx: 3.5, fill: colors.border };
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle
          cx={90}
          cy={66}
          r={64}
          fill={colors.surfaceMuted}
          opacity={0.7}
        />
        <G transform="rotate(-8 64 66)">
          <Rect x={18} y={16} width={92} height={100} {...cardProps} />
          <Rect
            x={32}
            y={34}
            width={48}
            {...lineProps}
            fill={colors.ganttTaskFill}
          />
          <Rect x={32} y={52} width={60} {...lineProps} />
          <Rect x={32} y={68} width={52} {...lineProps} />
          <Rect x={32} y={84} width={34} {...lineProps} />
        </G>
        <G transform="rotate(7 122 72)">
          <Rect x={80} y={30} width={84} height={84} {...cardProps} />
        </G>
      </Svg>
      <View style={styles.tile}>
        <IconTile icon={icon} tone={tone} size={56} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT },
  tile: {
    position: 'absolute',
    left: 94,
    top: 44,
    transform: [{ rotate: '7deg' }],
  },
});
