import { useState } from 'react';
import { sessionStore } from '../../api/session';
import { signOut } from '../../api/signOut';
import ActionButton from '../../components/controls/ActionButton';
import AppText from '../../components/layout/AppText';
import Card from '../../components/layout/Card';
import { t } from '../../i18n/translate';
import { joinWithDots } from '../../utils/text';
import PasswordSheet from './PasswordSheet';

/** Who is signed in, with their `role` in the company if there is one. */
export default function AccountCard({ role }) {
  const { session } = sessionStore.useValue();
  const [changingPassword, setChangingPassword] = useState(false);
  if (!session) return null;

  const { display_name: name, identifier } = session.user;
  return (
    <Card title={t('account.signedInAs', { name })}>
      <AppText variant="small" selectable>
        {joinWithDots(identifier, role && t(`role.${role}`))}
      </AppText>
      <ActionButton
        outlined
        icon="lock"
        label={t('password.change')}
        onPress={() => setChangingPassword(true)}
      />
      <ActionButton outlined icon="log-out" label={t('action.signOut')} onPress={signOut} />
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </Card>
  );
}
