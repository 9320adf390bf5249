export type { DateFormatter } from './dateFormatter';
export { LocaleProvider, useDateFormatter } from './LocaleProvider';
