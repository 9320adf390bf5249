import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { AppText, Illustration, SPACING, type Tone } from '../../../shared/ui';

interface IntroductionProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

/** The picture, heading and sentence at the top of a scrolling screen. */
export function Introduction({
  icon,
  tone,
  title,
  message,
}: IntroductionProps) {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} tone={tone} />
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8, paddingBottom: SPACING.gap },
  text: { maxWidth: '100%', textAlign: 'center' },
});
