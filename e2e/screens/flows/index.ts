import { BACKUP_FLOWS } from './backupFlows';
import { FALLBACK_FLOWS } from './fallbackFlows';
import { GANTT_FLOWS } from './ganttFlows';
import { IDEA_FLOWS } from './ideaFlows';
import { LIMIT_FLOWS } from './limitFlows';
import { PLANNING_FLOWS } from './planningFlows';
import { PROJECT_FLOWS } from './projectFlows';
import { SETTINGS_FLOWS } from './settingsFlows';
import { STARTUP_FLOWS } from './startupFlows';

/** Every state of every screen. Each `checkState` call in a flow is one state. */
export const FLOWS = [
  ...STARTUP_FLOWS,
  ...IDEA_FLOWS,
  ...PROJECT_FLOWS,
  ...PLANNING_FLOWS,
  ...GANTT_FLOWS,
  ...SETTINGS_FLOWS,
  ...BACKUP_FLOWS,
  ...FALLBACK_FLOWS,
  ...LIMIT_FLOWS,
];
