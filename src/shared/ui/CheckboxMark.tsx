import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon } from './Icon';
import { createThemedStyles } from './theme/ThemeProvider';
import { useMotionDuration } from './theme/useLayout';

/** The box alone. The control around it has the `checkbox` role and the state. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  const transitionDuration = useMotionDuration();
  return (
    <View style={styles.frame}>
      <View style={[styles.layer, styles.outline]} />
      <Animated.View
        style={[
          styles.layer,
          styles.fill,
          {
            opacity: isChecked ? 1 : 0,
            transitionProperty: 'opacity',
            transitionDuration,
          },
        ]}
      >
        {isChecked && (
          <Icon icon={Check} size={16} strokeWidth={3} color="textOnPrimary" />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { width: 24, height: 24 },
  layer: { position: 'absolute', width: 24, height: 24, borderRadius: 8 },
  outline: { borderWidth: 2, borderColor: colors.textMuted },
  fill: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
