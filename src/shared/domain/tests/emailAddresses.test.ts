import { commitPendingEmails } from '../emailAddresses';

const TEN_ADDRESSES = Array.from(
  { length: 10 },
  (_, index) => `user${index}@example.org`,
);

function commitText(pendingText, addresses = []) {
  return commitPendingEmails({ addresses, pendingText });
}

describe('commitPendingEmails', () => {
  it.each([
    ' Ana@Example.org ',
    'ana@example.org,',
    'Ana Doe <ana@example.org>',
    '"Doe, Ana" <ana@example.org>',
    '“Doe, Ana” <ana@example.org>',
    'Doe, Ana <ana@example.org>',
    'ana@example.org <ana@example.org>',
    "'ana@example.org'",
    "'ana@example.org' <ana@example.org>",
    'Ana Doe (ana@example.org) <ana@example.org>',
    'ana@example.org.',
    '[mailto:ana@example.org]',
    'mailto:ana@example.org',
    '\u202Aana@example.org\u202C',
  ])('reads %p as ana@example.org', text => {
    expect(commitText(text)).toEqual({
      value: { addresses: ['ana@example.org'], pendingText: '' },
      problem: null,
    });
  });

  it.each([
    'a@example.org, b@example.org',
    'a@example.org;b@example.org',
    'a@example.org\r\nb@example.org',
    'a@example.org b@example.org',
    'a@example.org B <b@example.org>',
  ])('reads %p as two addresses', text => {
    expect(commitText(text).value.addresses).toEqual([
      'a@example.org',
      'b@example.org',
    ]);
  });

  it.each([
    'ana',
    'ana@',
    '@example.org',
    'ana@example',
    'ana@example..org',
    'ana doe@example.org',
    'ana@example,org',
    'Ana <ana>',
  ])('keeps the invalid text %p pending', text => {
    expect(commitText(text)).toMatchObject({
      value: { addresses: [], pendingText: expect.stringMatching(/\S/) },
      problem: 'emailInvalid',
    });
  });

  it('keeps an apostrophe inside an address', () => {
    expect(commitText("o'brien@example.org").value.addresses).toEqual([
      "o'brien@example.org",
    ]);
  });

  it('adds the valid addresses of a list and keeps the invalid one pending', () => {
    expect(commitText('a@example.org, b@').value).toEqual({
      addresses: ['a@example.org'],
      pendingText: 'b@',
    });
  });

  it('does not take an invalid address for part of the next display name', () => {
    expect(commitText('b@, Ana <ana@example.org>').value.pendingText).toBe(
      'b@',
    );
  });

  it('drops a duplicate and reports it', () => {
    expect(
      commitText('A@example.org; "Doe, B" <b@example.org>, a@example.org'),
    ).toEqual({
      value: { addresses: ['a@example.org', 'b@example.org'], pendingText: '' },
      problem: 'emailDuplicate',
    });
  });

  it('keeps an eleventh address pending', () => {
    expect(commitText('ana@example.org', TEN_ADDRESSES)).toEqual({
      value: { addresses: TEN_ADDRESSES, pendingText: 'ana@example.org' },
      problem: 'emailLimit',
    });
  });
});
