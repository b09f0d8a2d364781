import { useState } from 'react';
import { t } from '../../i18n/translate';
import { palette } from '../../theme/palette';
import IconButton from './IconButton';
import LabelledInput from './LabelledInput';

export default function PasswordInput({ label, ...input }) {
  const [revealed, setRevealed] = useState(false);
  return (
    <LabelledInput label={label} secureTextEntry={!revealed} {...input}>
      <IconButton
        icon={revealed ? 'eye-off' : 'eye'}
        color={palette.muted}
        label={t(revealed ? 'password.hide' : 'password.show', { field: label.toLowerCase() })}
        onPress={() => setRevealed(!revealed)}
      />
    </LabelledInput>
  );
}
