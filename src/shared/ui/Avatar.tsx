import { View } from 'react-native';
import { AppText } from './AppText';
import { AVATAR_COLORS } from './theme/colors';
import { createThemedStyles } from './theme/ThemeProvider';
import { RADII } from './theme/tokens';

const MAX_STACKED_AVATAR_COUNT = 3;

function selectAvatarColor(address: string) {
  let hash = 0;
  for (let index = 0; index < address.length; index++) {
    hash = (hash * 31 + address.charCodeAt(index)) % 1_000_003;
  }
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

/** Decorative: the row that shows it names the address. */
export function Avatar({
  address,
  size = 24,
}: {
  address: string;
  size?: number;
}) {
  const styles = useStyles();
  const [initial = ''] = address;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          backgroundColor: selectAvatarColor(address),
        },
      ]}
    >
      <AppText
        variant={size > 28 ? 'body' : 'caption'}
        weight="bold"
        color="textOnPrimary"
        maxFontSizeMultiplier={1}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

export function AvatarStack({ addresses }: { addresses: readonly string[] }) {
  const styles = useStyles();
  const visibleAddresses = addresses.slice(
    0,
    addresses.length > MAX_STACKED_AVATAR_COUNT
      ? MAX_STACKED_AVATAR_COUNT - 1
      : MAX_STACKED_AVATAR_COUNT,
  );
  const hiddenCount = addresses.length - visibleAddresses.length;
  return (
    <View aria-hidden style={styles.stack}>
      {visibleAddresses.map((address, index) => (
        <View
          key={address}
          style={[styles.outline, index > 0 && styles.overlap]}
        >
          <Avatar address={address} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText
          variant="caption"
          weight="semibold"
          color="textMuted"
          maxFontSizeMultiplier={1}
        >
          {`+${hiddenCount}`}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  stack: { flexDirection: 'row', alignItems: 'center' },
  outline: {
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  overlap: { marginLeft: -9 },
}));
