import { createI18n } from '../createI18n';

describe('createI18n', () => {
  it.each(['<b>&', '$t(common.save)', '{{address}}', '$&'])(
    'inserts the value %p as plain text',
    address => {
      expect(createI18n('en').t('forms.emails.add', { address })).toBe(
        `Add ${address}`,
      );
    },
  );

  it('formats numbers for the language', () => {
    expect(
      createI18n('de').t('forms.errors.tooLong', { maxLength: 20000 }),
    ).toBe('Verwende höchstens 20.000 Zeichen');
  });
});
