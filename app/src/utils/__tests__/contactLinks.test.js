import { mailLink } from '../contactLinks';

test('an address cannot add anything to the mail it opens', () => {
  expect(mailLink('help@example.com?bcc=x')).toBe('mailto:help@example.com%3Fbcc%3Dx');
});
