import { screen } from '@testing-library/react-native';
import {
  buildProject,
  pressButton,
  pressByRole,
  renderApp,
  submitText,
  typeText,
} from '..';

async function openTaskForm() {
  const app = await renderApp({ records: { projects: [buildProject()] } });
  await pressByRole('tab', 'Projects');
  await pressButton(/^Move office/);
  await pressButton('New task');
  await typeText('Title', 'Book the van');
  return app;
}

async function enterAddress(text: string) {
  await typeText('Add email address', text);
  await submitText('Add email address');
}

describe('email validation', () => {
  it('rejects "ana@" and blocks Save', async () => {
    const { repository } = await openTaskForm();

    await enterAddress('ana@');
    await pressButton('Save');

    expect(
      screen.getByText('Enter an address like name@example.com'),
    ).toBeOnTheScreen();
    expect(await repository.tasks.count()).toBe(0);
  });

  it('stores an address trimmed and in lower case', async () => {
    const { repository } = await openTaskForm();

    await enterAddress(' Ana@Example.org ');
    await pressButton('Save');

    expect(await repository.tasks.listAll()).toMatchObject([
      { responsibleEmails: ['ana@example.org'] },
    ]);
  });

  it('rejects a duplicate', async () => {
    await openTaskForm();

    await enterAddress('ana@example.org');
    await enterAddress('ana@example.org');

    expect(
      screen.getByText('This address is already on the list'),
    ).toBeOnTheScreen();
    expect(screen.getAllByText('ana@example.org')).toHaveLength(1);
  });
});
