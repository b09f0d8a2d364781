import { see, signIn } from '../../test/phone';
import { walkEveryScreen } from '../../test/walk';

test('a walk from sign-in through every screen', async () => {
  await signIn();
  await walkEveryScreen();
  expect(await see('Email or phone number')).toBeOnTheScreen();
});
