import { amountInWords } from '../../services/pdf/amountInWords';
import { callLink, mailLink } from '../contactLinks';

test.each([
  ['100.57', 'One hundred rupees and fifty seven paise'],
  ['0.00', 'Zero rupees only'],
  ['1.01', 'One rupee and one paisa'],
  ['-0.50', 'Minus zero rupees and fifty paise'],
  [
    '123456789.50',
    'Twelve crore thirty four lakh fifty six thousand seven hundred eighty nine rupees and fifty paise',
  ],
  ['2500000000.00', 'Two hundred fifty crore rupees only'],
])('%s in words', (amount, words) => expect(amountInWords(amount)).toBe(words));

test.each([
  ['+91 98765-43210', 'tel:+919876543210'],
  ['(020) 2555 0101', 'tel:02025550101'],
  ['Office: 98765 43210 / 98220 11111', 'tel:9876543210'],
  ['9876543210 9822011111', null],
  ['*21*#', null],
])('a call to %s', (contact, link) => expect(callLink(contact)).toBe(link));

test('an address cannot add anything to the mail it opens', () => {
  expect(mailLink('help@example.com?bcc=x')).toBe('mailto:help@example.com%3Fbcc%3Dx');
});
