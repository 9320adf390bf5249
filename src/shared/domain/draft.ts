import type { Timestamp } from './calendarDate';

/** Identifies the form that a draft belongs to. */
export type DraftTarget =
  | { kind: 'note' | 'sketch' | 'category'; recordId: string }
  | { kind: 'project'; recordId: string; ideaId?: string }
  | { kind: 'milestone' | 'task'; recordId: string; projectId: string };

export interface DraftSummary {
  target: DraftTarget;
  /** The title as typed so far. It can be empty. */
  title: string;
  updatedAt: Timestamp;
}

/** The unsaved, unvalidated values of a form. */
export interface Draft extends DraftSummary {
  values: object;
}
