import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Driver, Flow } from '../flow';
import { openSettingsRow } from './navigation';

const BACKUP_TEXT = readFileSync(
  path.join(__dirname, '../../../test/fixtures/backup-v1.json'),
  'utf8',
);

const REJECTED_FILES = [
  {
    stateName: 'not-a-backup',
    text: 'Shopping list',
    titleKey: 'backup.errors.notBackup.title',
  },
  {
    stateName: 'damaged',
    text: BACKUP_TEXT.slice(0, 200),
    titleKey: 'backup.errors.damaged.title',
  },
  {
    stateName: 'newer-version',
    text: BACKUP_TEXT.replace('"version":1', '"version":99'),
    titleKey: 'backup.errors.newerVersion.title',
  },
  {
    stateName: 'invalid-record',
    text: BACKUP_TEXT.replace('"kind":"note"', '"kind":"poem"'),
    titleKey: 'backup.errors.invalidRecord.title',
  },
] as const;

function openFile({ page }: Driver, text: string) {
  return page.locator('input[type=file]').setInputFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

export const BACKUP_FLOWS: Flow[] = [
  {
    name: 'backup',
    parameters: { seed: 'demo' },
    async run(driver) {
      const { t, press, setFault, checkState } = driver;
      await openSettingsRow(driver, t('settings.data.backup'));
      await checkState('overview', t('backup.export.action'));
      await checkState('instructions', t('backup.instructions.note'));

      await setFault({ reads: 'slow' });
      await press(t('backup.export.action'));
      await checkState('progress', t('backup.export.progress'));

      await setFault({ reads: 'fail' });
      await checkState('failed', t('backup.export.failed'));
    },
  },
  {
    name: 'restore',
    async run(driver) {
      const { t, press, setFault, checkState } = driver;
      await openSettingsRow(driver, t('settings.data.backup'));
      await checkState('nothing-to-back-up', t('backup.contents.empty'));

      await setFault({ reads: 'slow' });
      await openFile(driver, BACKUP_TEXT);
      await checkState('inspection', t('backup.restore.inspection.title'));

      await setFault();
      await checkState('question', t('backup.restore.confirmation.title'));

      await setFault({ writes: 'fail' });
      await press(t('backup.restore.action'));
      await checkState('failed-save', t('common.saveError'));

      await setFault({ reads: 'slow' });
      await press(t('backup.restore.action'));
      await checkState('progress', t('backup.restore.progress'));

      await setFault();
      await checkState('restored', t('backup.restore.restored.title'));

      await openFile(driver, BACKUP_TEXT);
      await checkState('up-to-date', t('backup.restore.upToDate.title'));

      for (const { stateName, text, titleKey } of REJECTED_FILES) {
        await openFile(driver, text);
        await checkState(stateName, t(titleKey));
      }
    },
  },
];
