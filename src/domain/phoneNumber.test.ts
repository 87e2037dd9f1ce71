import * as fc from 'fast-check';
import { normalizePhoneNumber, parsePhoneNumber } from './phoneNumber';

describe('parsePhoneNumber', () => {
  test.each([
    ['periods', '555.010.0199', '5550100199'],
    ['spaces', ' 555 010 0199 ', '5550100199'],
    ['an area code in parentheses', '+1 (555) 010-0199', '+15550100199'],
    ['a country code in parentheses', '(+44) 20 7946 0000', '+442079460000'],
    ['direction marks', '\u202a+1 555 010 0199\u202c\u200e', '+15550100199'],
    ['direction isolates', '\u2066555 010 0199\u2069', '5550100199'],
    ['non-breaking spaces and hyphens', '(555)\u00a0010\u20110199\u202f', '5550100199'],
    ['an en dash and a minus sign', '555\u2013010\u22120199', '5550100199'],
    ['full-width characters', '＋１ ５５５ ０１０ ０１９９', '+15550100199'],
    ['only three digits', '123', '123'],
  ])('accepts a number with %s', (_description, text, expected) => {
    expect(parsePhoneNumber(text)).toBe(expected);
  });

  test.each([
    ['+44 (0)20 7946-0000', '+442079460000'],
    ['(+44) (0) 20 7946 0000', '+442079460000'],
    ['0044 (0)20 7946 0000', '00442079460000'],
  ])('drops the trunk prefix after the country code of %s', (text, expected) => {
    expect(parsePhoneNumber(text)).toBe(expected);
  });

  test('keeps the trunk prefix of a number without a country code', () => {
    expect(parsePhoneNumber('(0)20 7946 0000')).toBe('02079460000');
  });

  test.each([
    ['blank text', ' '],
    ['two digits', '55'],
    ['16 digits', '5550100199555010'],
    ['a name', 'Anna 555 010 0199'],
    ['an extension', '555 010 0199 x12'],
    ['two numbers', '555-0100 / 555-0199'],
    ['a plus sign after a digit', '555+0100199'],
    ['a query string', '5550100199?body=hello'],
    ['a dial code', '*21*5550100199#'],
    ['a URL', 'https://example.com/5550100199'],
  ])('returns null for %s', (_description, text) => {
    expect(parsePhoneNumber(text)).toBeNull();
  });

  test('returns only digits and a leading plus sign for any accepted text', () => {
    const unit = fc.constantFrom(...'0123456789012345678901234567890+() .-?;,#*/%a\n\u202e');
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const dialableNumber = parsePhoneNumber(text);
        fc.pre(dialableNumber !== null);
        expect(dialableNumber).toMatch(/^\+?\d+$/);
      }),
    );
  });
});

test('normalizePhoneNumber keeps the typed grouping and removes invisible characters', () => {
  expect(normalizePhoneNumber('\u202e(555)\u00a0010-0199\n')).toBe('(555) 010-0199');
});
