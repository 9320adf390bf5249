import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  IconButton,
  InlineMessage,
  RADII,
  SPACING,
} from '../../../shared/ui';

const MESSAGE_KEYS = {
  almostFull: 'sketch.capacity.almostFull',
  full: 'sketch.capacity.full',
} as const;

/** The warning of a full sketch cannot be closed, since it explains why the pen draws nothing. */
export function CapacityWarning({
  capacity,
}: {
  capacity: keyof typeof MESSAGE_KEYS;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isClosed, setIsClosed] = useState(false);
  const canClose = capacity === 'almostFull';

  if (canClose && isClosed) {
    return null;
  }
  return (
    <View style={styles.warning}>
      <View style={styles.message}>
        <InlineMessage
          kind="warning"
          maxFontScale={COMPACT_FONT_SCALE}
          message={t(MESSAGE_KEYS[capacity])}
        />
      </View>
      {canClose && (
        <IconButton
          icon={X}
          size={18}
          color="textMuted"
          label={t('common.close')}
          onPress={() => {
            setIsClosed(true);
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  warning: {
    flexDirection: 'row',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  message: { flex: 1, padding: SPACING.gap },
}));
