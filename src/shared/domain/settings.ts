export const LANGUAGES = ['en', 'de', 'fr', 'es'] as const;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export const GANTT_ZOOMS = ['day', 'week', 'month'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];
export type GanttZoom = (typeof GANTT_ZOOMS)[number];

export interface Settings {
  language: LanguageSetting;
  ganttZoom: GanttZoom;
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  ganttZoom: 'week',
};
