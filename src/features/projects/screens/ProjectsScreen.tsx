import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProjectStatus } from '../../../shared/domain/entities';
import { useRootNavigation } from '../../../shared/navigation/routes';
import type { ProjectSummary } from '../../../shared/ports/repository';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  QueryFallback,
  Screen,
  SPACING,
  TabHeader,
  useContentMargin,
} from '../../../shared/ui';
import { ProjectCard } from '../components/list/ProjectCard';
import { ProjectsEmptyState } from '../components/list/ProjectsEmptyState';
import { StatusControl } from '../components/StatusControl';
import { useProjectList } from '../hooks/useProjectList';

const COUNT_KEYS = {
  active: 'projects.list.activeCount',
  done: 'projects.list.doneCount',
  archived: 'projects.list.archivedCount',
} as const;

function renderProjectCard({ item }: ListRenderItemInfo<ProjectSummary>) {
  return <ProjectCard project={item} />;
}

export function ProjectsScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const paddingHorizontal = useContentMargin();
  const [status, setStatus] = useState<ProjectStatus>('active');
  const query = useProjectList(status);
  const list = query.isError ? undefined : query.data;
  const hasProjects = list !== undefined && list.summaries.length > 0;

  function openNewProjectForm() {
    navigation.navigate('ProjectForm', {});
  }

  return (
    <Screen>
      <TabHeader
        title={t('app.tabs.projects')}
        // A blank line keeps the filter still while there is no count.
        subtitle={
          hasProjects
            ? t(COUNT_KEYS[list.status], { count: list.summaries.length })
            : ' '
        }
      />
      <View style={[styles.filter, { paddingHorizontal }]}>
        <StatusControl value={status} onChange={setStatus} />
      </View>
      {!list && <QueryFallback query={query} />}
      {list?.summaries.length === 0 && (
        <ProjectsEmptyState
          status={list.status}
          hasAnyProject={list.hasAnyProject}
          onCreate={openNewProjectForm}
          onShowActive={() => {
            setStatus('active');
          }}
        />
      )}
      {hasProjects && (
        <>
          <FlashList
            key={list.status}
            data={list.summaries}
            keyExtractor={project => project.id}
            renderItem={renderProjectCard}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingHorizontal,
              paddingBottom: FLOATING_BUTTON_CLEARANCE,
            }}
          />
          <FloatingButton
            label={t('projects.new')}
            onPress={openNewProjectForm}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingBottom: SPACING.gap },
});
