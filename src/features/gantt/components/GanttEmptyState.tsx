import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../shared/navigation/routes';
import {
  AppText,
  Button,
  EmptyState,
  Illustration,
  SPACING,
} from '../../../shared/ui';
import type { GanttItem } from '../domain/rows';
import { UnscheduledList } from './UnscheduledList';
import { UnscheduledTitle } from './UnscheduledPanel';

export function NoItemsState({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <EmptyState
      illustration={<Illustration icon={ChartGantt} />}
      title={t('gantt.noItems.title')}
      message={t('gantt.noItems.message')}
    >
      <Button
        icon={Plus}
        label={t('gantt.noItems.addTask')}
        onPress={() => {
          navigation.navigate('TaskForm', { projectId });
        }}
      />
      <Button
        variant="secondary"
        icon={Flag}
        label={t('gantt.noItems.addMilestone')}
        onPress={() => {
          navigation.navigate('MilestoneForm', { projectId });
        }}
      />
    </EmptyState>
  );
}

export function NoDatesState({ items }: { items: readonly GanttItem[] }) {
  const { t } = useTranslation();
  const header = (
    <>
      <View style={styles.introduction}>
        <Illustration icon={ChartGantt} />
        <AppText role="heading" variant="cardTitle" style={styles.text}>
          {t('gantt.noDates.title')}
        </AppText>
        <AppText color="textMuted" style={styles.text}>
          {t('gantt.noDates.message')}
        </AppText>
      </View>
      <UnscheduledTitle itemCount={items.length} />
    </>
  );
  return <UnscheduledList items={items} header={header} />;
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 8, paddingVertical: SPACING.gap },
  text: { maxWidth: 320, textAlign: 'center' },
});
