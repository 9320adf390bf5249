import { AppText } from './AppText';

// A longer title would fill a small screen in the heading size.
const MAX_HEADING_LENGTH = 50;

/** The heading of a screen that shows one record. */
export function RecordTitle({ children }: { children: string }) {
  const variant =
    children.length > MAX_HEADING_LENGTH ? 'cardTitle' : 'heading';
  return (
    <AppText selectable role="heading" variant={variant}>
      {children}
    </AppText>
  );
}
