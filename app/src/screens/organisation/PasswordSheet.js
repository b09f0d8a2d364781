import { useRef, useState } from 'react';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../../../common/limits';
import { changePassword } from '../../api/client';
import ActionButton from '../../components/controls/ActionButton';
import PasswordInput from '../../components/controls/PasswordInput';
import AppText from '../../components/layout/AppText';
import Sheet from '../../components/layout/Sheet';
import Callout from '../../components/states/Callout';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n/translate';
import { toast } from '../../services/toast';
import { failureText } from '../../utils/failureText';

const LENGTH = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };

function problemsWith({ current, chosen, repeated }) {
  const { length } = [...chosen];
  return {
    current: !current && t('password.bad.blank'),
    chosen: (length < LENGTH.min || length > LENGTH.max) && t('password.bad.length', LENGTH),
    repeated: repeated !== chosen && t('password.bad.repeated'),
  };
}

export default function PasswordSheet({ onClose }) {
  const [typed, setTyped] = useState({ current: '', chosen: '', repeated: '' });
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState(null);
  const [leaving, setLeaving] = useState(false);
  const chosenInput = useRef(null);
  const repeatedInput = useRef(null);
  const task = useTask();
  const problems = problemsWith(typed);
  const isCurrentWrong = failure?.code === 'wrong_password';

  const field = (name) => ({
    value: typed[name],
    problem: tried && problems[name],
    onChangeText(text) {
      setTyped((before) => ({ ...before, [name]: text }));
      setFailure(null);
    },
  });

  async function save() {
    await changePassword(typed.current, typed.chosen);
    onClose();
    toast(t('password.changed'));
  }

  function submit() {
    setTried(true);
    setFailure(null);
    if (!Object.values(problems).some(Boolean)) task.run('save', save, setFailure);
  }

  function askToClose() {
    // A request that has left cannot be called back, so its outcome must be seen.
    if (task.running) return;
    if (leaving || !Object.values(typed).some(Boolean)) onClose();
    else setLeaving(true);
  }

  if (leaving) {
    return (
      <Sheet title={t('password.change')} onClose={askToClose}>
        <AppText role="alert">{t('password.discard')}</AppText>
        <ActionButton label={t('password.discard.no')} onPress={() => setLeaving(false)} />
        <ActionButton outlined label={t('password.discard.yes')} onPress={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet title={t('password.change')} onClose={askToClose}>
      <AppText variant="small">{t('password.hint', LENGTH)}</AppText>
      <PasswordInput
        label={t('password.current')}
        {...field('current')}
        {...(isCurrentWrong && { problem: t('password.bad.wrong') })}
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => chosenInput.current.focus()}
      />
      <PasswordInput
        ref={chosenInput}
        label={t('password.new')}
        {...field('chosen')}
        autoComplete="new-password"
        enterKeyHint="next"
        onSubmitEditing={() => repeatedInput.current.focus()}
      />
      <PasswordInput
        ref={repeatedInput}
        label={t('password.repeated')}
        {...field('repeated')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {failure && !isCurrentWrong && <Callout tone="red" message={failureText(failure)} />}
      <ActionButton label={t('password.save')} busy={Boolean(task.running)} onPress={submit} />
    </Sheet>
  );
}
