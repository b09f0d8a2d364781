import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { t } from '../../i18n/translate';
import ActionButton from './ActionButton';

// The outcome shows on the button, because a toast would be hidden behind the sheet it sits in.
export default function CopyButton({ text, outlined }) {
  const [state, setState] = useState('copy');
  const copy = async () =>
    setState((await setStringAsync(text).catch(() => false)) ? 'copied' : 'copyFailed');
  return (
    <ActionButton
      outlined={outlined}
      icon={state === 'copied' ? 'check' : 'copy'}
      label={t(`action.${state}`)}
      onPress={copy}
    />
  );
}
