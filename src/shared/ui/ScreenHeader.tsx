import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { COMPACT_FONT_SCALE, SPACING } from './theme/tokens';
import { useContentMargin } from './theme/useLayout';

// Aligns the icons, rather than their touch targets, with the content below.
const ICON_INSET = 12;
// In a shorter window, such as a phone in landscape, the content needs the tab title's space.
const MIN_HEIGHT_WITH_TAB_TITLE = 500;

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  isFullWidth?: boolean;
  /** Gives the title its own row, for actions that leave it too little width. */
  isTitleBelowBar?: boolean;
}

/** The bar of a pushed screen: Back, the title, and its children as actions. */
export function ScreenHeader({
  title,
  isFullWidth = false,
  isTitleBelowBar = false,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentMargin = useContentMargin();
  const margin = isFullWidth ? SPACING.screen : contentMargin;
  const heading = title !== undefined && (
    <AppText
      role="heading"
      weight="semibold"
      numberOfLines={2}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.titleText}
    >
      {title}
    </AppText>
  );
  return (
    <>
      <View style={[styles.bar, { paddingHorizontal: margin - ICON_INSET }]}>
        <IconButton
          icon={ChevronLeft}
          size={26}
          label={t('common.back')}
          onPress={() => {
            navigation.goBack();
          }}
        />
        <View style={styles.title}>{!isTitleBelowBar && heading}</View>
        {children}
      </View>
      {isTitleBelowBar && (
        <View style={[styles.titleRow, { paddingHorizontal: margin }]}>
          {heading}
        </View>
      )}
    </>
  );
}

interface TabHeaderProps {
  title: string;
  subtitle?: string;
}

export function TabHeader({ title, subtitle }: TabHeaderProps) {
  const paddingHorizontal = useContentMargin();
  if (useWindowDimensions().height < MIN_HEIGHT_WITH_TAB_TITLE) {
    return <View style={styles.topMargin} />;
  }
  return (
    <View style={[styles.tabHeader, { paddingHorizontal }]}>
      <AppText role="heading" variant="tabTitle">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText
          variant="secondary"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56 },
  title: { flex: 1, paddingHorizontal: 8, paddingVertical: 4 },
  titleRow: { paddingBottom: 8 },
  titleText: { lineHeight: 20 },
  topMargin: { height: 8 },
  tabHeader: { paddingTop: 12, paddingBottom: SPACING.gap },
});
