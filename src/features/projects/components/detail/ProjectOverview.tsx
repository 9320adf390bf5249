import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../../../shared/domain/entities';
import type { Progress } from '../../../../shared/domain/planRules';
import { useRootNavigation } from '../../../../shared/navigation/routes';
import { Button, SPACING } from '../../../../shared/ui';
import { OriginCard } from './OriginCard';
import { ProjectAbout } from './ProjectAbout';
import { ProjectSummaryBlock } from './ProjectSummaryBlock';

type ProjectOrigin = Pick<Plan, 'project' | 'originIdea'>;

const ProjectDetails = memo(function ProjectDetails({
  project,
  originIdea,
}: ProjectOrigin) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const buttonProps = {
    variant: 'secondary',
    iconColor: 'primaryText',
    isCompact: true,
    style: styles.button,
  } as const;
  return (
    <>
      <ProjectAbout project={project} />
      <OriginCard project={project} originIdea={originIdea} />
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          icon={ChartGantt}
          label={t('projects.detail.gantt')}
          onPress={() => {
            navigation.navigate('Gantt', { projectId: project.id });
          }}
        />
        <Button
          {...buttonProps}
          icon={Flag}
          label={t('projects.milestone.add')}
          onPress={() => {
            navigation.navigate('MilestoneForm', { projectId: project.id });
          }}
        />
      </View>
    </>
  );
});

/** Everything above the plan's sections. */
export const ProjectOverview = memo(function ProjectOverview({
  project,
  originIdea,
  ...progress
}: ProjectOrigin & Progress) {
  return (
    <View style={styles.overview}>
      <ProjectSummaryBlock project={project} progress={progress} />
      <ProjectDetails project={project} originIdea={originIdea} />
    </View>
  );
});

const styles = StyleSheet.create({
  overview: { gap: SPACING.gap, paddingBottom: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
