export { MilestoneFormScreen } from './screens/MilestoneFormScreen';
export { OriginSnapshotScreen } from './screens/OriginSnapshotScreen';
export { ProjectDetailScreen } from './screens/ProjectDetailScreen';
export { ProjectFormScreen } from './screens/ProjectFormScreen';
export { ProjectsScreen } from './screens/ProjectsScreen';
export { ReorderPlanScreen } from './screens/ReorderPlanScreen';
export { TaskFormScreen } from './screens/TaskFormScreen';
