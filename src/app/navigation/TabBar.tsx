import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Layers from 'lucide-react-native/icons/layers';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabParamList } from '../../shared/navigation/routes';
import {
  AppText,
  createThemedStyles,
  Icon,
  Touchable,
  useContentMargin,
} from '../../shared/ui';

const TABS = {
  Ideas: { icon: Lightbulb, labelKey: 'app.tabs.ideas' },
  Projects: { icon: Layers, labelKey: 'app.tabs.projects' },
  Settings: { icon: Settings, labelKey: 'app.tabs.settings' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingHorizontal = useContentMargin() - 16 + insets.left;

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingHorizontal, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? 'primaryText' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              // A list that uses useScrollToTop listens for this event.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name);
            }}
            style={styles.tab}
          >
            <Icon icon={icon} size={24} color={color} />
            <AppText
              variant="caption"
              weight="semibold"
              color={color}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 8,
    paddingBottom: 6,
  },
}));
