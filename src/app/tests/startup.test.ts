import { screen } from '@testing-library/react-native';
import {
  allowConsoleError,
  changeAppState,
  createFakeServices,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../../../test';
import {
  getInputValue,
  openTaskForm,
} from '../../../test/faults/formScenarios';
import {
  note,
  openProject,
  SAMPLE_RECORDS,
} from '../../../test/faults/sampleRecords';
import { NewerDatabaseVersionError } from '../../shared/ports/repository';

async function openGantt() {
  await openProject();
  await pressButton('Gantt');
}

function getRadio(name: string | RegExp) {
  return screen.getByRole('radio', { name });
}

describe('a database that does not open', () => {
  it('shows an error screen, and opens with its data on Retry', async () => {
    const services = await createFakeServices();
    services.failNextOpen();
    await renderApp({ services, records: SAMPLE_RECORDS });
    expect(screen.getByText('Could not open your data')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getByText(note.title)).toBeOnTheScreen();
  });

  it('shows the error screen again when Retry fails too', async () => {
    const services = await createFakeServices();
    services.failNextOpen();
    await renderApp({ services });

    services.failNextOpen();
    await pressButton('Retry');

    expect(screen.getByText('Could not open your data')).toBeOnTheScreen();
  });

  it('asks for an update when it is from a newer version', async () => {
    const services = await createFakeServices();
    services.failNextOpen(new NewerDatabaseVersionError(2, 1));

    await renderApp({ services });

    expect(screen.getByText('Update Jotline')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  });
});

describe('a render error', () => {
  /** Types a title, and opens a date picker that throws. */
  async function renderCrashedForm() {
    allowConsoleError(/Injected render failure/);
    const services = await createFakeServices();
    services.DatePicker = () => {
      throw new Error('Injected render failure');
    };
    await renderApp({ services, records: SAMPLE_RECORDS });
    await openTaskForm();
    await typeText('Title', 'Order tiles');
    await pressButton(/^Due date/);
  }

  it('shows the recovery screen', async () => {
    await renderCrashedForm();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('offers the text of the open form after Retry', async () => {
    await renderCrashedForm();

    await pressButton('Retry');
    await pressButton('Continue draft');

    expect(getInputValue('Title')).toBe('Order tiles');
  });
});

describe('the settings', () => {
  it.each([
    {
      cause: 'a failed read',
      values: { language: 'de', ganttZoom: 'day' },
      shouldFailReads: true,
    },
    { cause: 'unknown values', values: { language: 'xx', ganttZoom: 'year' } },
  ])(
    'are System and Week after $cause',
    async ({ values, shouldFailReads = false }) => {
      const services = await createFakeServices();
      Object.assign(services.settingsStorage, { values, shouldFailReads });
      await renderApp({ services, records: SAMPLE_RECORDS });

      await pressByRole('tab', 'Settings');
      expect(getRadio(/^System/)).toBeChecked();

      await openGantt();
      expect(getRadio('Week')).toBeChecked();
    },
  );

  it('revert the zoom and show the error after a failed write', async () => {
    const { services } = await renderApp({ records: SAMPLE_RECORDS });
    await openGantt();
    services.settingsStorage.shouldFailWrites = true;

    await pressByRole('radio', 'Month');

    expect(getRadio('Week')).toBeChecked();
    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
  });
});

describe('a change of the device language', () => {
  async function switchDeviceToFrench(services) {
    await changeAppState('background');
    services.locale.setDeviceLocale({ languageCode: 'fr', countryCode: 'FR' });
    await changeAppState('active');
  }

  it('applies on the return to the foreground, and keeps an open form', async () => {
    const { services } = await renderApp();
    await pressButton('New note');
    await typeText('Title', 'Order tiles');

    await switchDeviceToFrench(services);

    expect(getInputValue('Titre')).toBe('Order tiles');
  });

  it('does not replace a language that the user chose', async () => {
    const services = await createFakeServices();
    services.settingsStorage.values.language = 'de';
    await renderApp({ services });

    await switchDeviceToFrench(services);

    expect(screen.getByRole('tab', { name: 'Ideen' })).toBeOnTheScreen();
  });
});
