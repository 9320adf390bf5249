import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp, typeText } from '..';
import { SAMPLE_RECORDS } from '../faults/sampleRecords';

export const DRAFT_TIMEOUT_MS = 1000;

export function queryDraftPrompt() {
  return screen.queryByRole('heading', { name: 'Pick up where you left off?' });
}

export async function typeAndWaitForDraft(label: string, text: string) {
  await typeText(label, text);
  await advanceTime(DRAFT_TIMEOUT_MS);
}

/** Starts the app over `SAMPLE_RECORDS`, and opens a form. */
export async function renderForm(openForm: () => Promise<void>) {
  const app = await renderApp({ records: SAMPLE_RECORDS });
  await openForm();

  async function listDraftTitles() {
    const drafts = await app.repository.drafts.listSummaries();
    return drafts.map(({ title }) => title);
  }

  /** Returns the titles in `tableName`, or the names of the categories. */
  async function listStoredTitles(tableName: string) {
    const tables = await app.repository.dumpTables();
    return tables[tableName].map(row => row.title ?? row.name);
  }

  return { ...app, listDraftTitles, listStoredTitles };
}

/** Opens a form, types `text`, kills the app and launches it again. */
export async function renderAfterKill(
  openForm: () => Promise<void>,
  { label = 'Title', text = 'Order tiles' } = {},
) {
  const app = await renderForm(openForm);
  await typeAndWaitForDraft(label, text);
  await app.relaunchApp();
  return app;
}
