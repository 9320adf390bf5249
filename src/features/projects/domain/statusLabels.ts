export const STATUS_LABEL_KEYS = {
  active: 'projects.status.active',
  done: 'projects.status.done',
  archived: 'projects.status.archived',
} as const;
