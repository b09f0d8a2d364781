import { amountInWords } from '../pdf/amountInWords';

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
