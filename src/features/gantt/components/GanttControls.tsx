import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GANTT_ZOOMS, type GanttZoom } from '../../../shared/domain/settings';
import {
  AppText,
  COMPACT_FONT_SCALE,
  ScreenHeader,
  SegmentedControl,
  SPACING,
  Touchable,
} from '../../../shared/ui';
import { MIN_SINGLE_CONTROL_ROW_WIDTH } from '../hooks/useGanttLayout';

const ZOOM_LABEL_KEYS = {
  day: 'gantt.zoom.day',
  week: 'gantt.zoom.week',
  month: 'gantt.zoom.month',
} as const;

interface GanttControlsProps {
  title: string;
  zoom: GanttZoom;
  onZoomChange: (zoom: GanttZoom) => void;
  onTodayPress: () => void;
}

export const GanttControls = memo(function GanttControls({
  title,
  zoom,
  onZoomChange,
  onTodayPress,
}: GanttControlsProps) {
  const { t } = useTranslation();
  const isSingleRow =
    useWindowDimensions().width >= MIN_SINGLE_CONTROL_ROW_WIDTH;

  const zoomControl = (
    <View style={isSingleRow ? styles.headerZoom : styles.zoomRow}>
      <SegmentedControl
        label={t('gantt.zoom.label')}
        options={GANTT_ZOOMS.map(value => ({
          value,
          label: t(ZOOM_LABEL_KEYS[value]),
        }))}
        value={zoom}
        onChange={onZoomChange}
      />
    </View>
  );

  return (
    <>
      <ScreenHeader title={title} isFullWidth>
        {isSingleRow && zoomControl}
        <Touchable onPress={onTodayPress} style={styles.today}>
          <AppText
            weight="semibold"
            color="primaryText"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t('common.dates.today')}
          </AppText>
        </Touchable>
      </ScreenHeader>
      {!isSingleRow && zoomControl}
    </>
  );
});

const styles = StyleSheet.create({
  today: { justifyContent: 'center', paddingHorizontal: SPACING.gap },
  headerZoom: { width: 280, marginHorizontal: 8 },
  zoomRow: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
});
