import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { normaliseIdentifier } from '../../../../common/identifier';
import { signIn } from '../../api/client';
import { sessionStore } from '../../api/session';
import ActionButton from '../../components/controls/ActionButton';
import Checkbox from '../../components/controls/Checkbox';
import LabelledInput from '../../components/controls/LabelledInput';
import PasswordInput from '../../components/controls/PasswordInput';
import AppText from '../../components/layout/AppText';
import BrandMark from '../../components/layout/BrandMark';
import Callout from '../../components/states/Callout';
import { apiAddress } from '../../constants/apiAddress';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n/translate';
import { isAlwaysKept } from '../../offline/storage';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { failureText } from '../../utils/failureText';

function problemsWith(identifier, password) {
  const expected = /[a-z@]/i.test(identifier) ? 'email' : 'phone';
  return {
    identifier: !normaliseIdentifier(identifier) && t(`signIn.bad.${identifier.trim() ? expected : 'blank'}`),
    password: !password && t('signIn.bad.password'),
  };
}

export default function SignInScreen() {
  const { expired } = sessionStore.useValue();
  const [identifier, setIdentifier] = useState('');
  const [password, setPassword] = useState('');
  const [keep, setKeep] = useState(false);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState(null);
  const passwordInput = useRef(null);
  const task = useTask();
  const insets = useSafeAreaInsets();
  const problems = problemsWith(identifier, password);

  function submit() {
    setTried(true);
    setFailure(null);
    if (problems.identifier || problems.password) return;
    task.run(
      'signIn',
      () => signIn(identifier.trim(), password, { keep: keep || isAlwaysKept() }),
      (error) => setFailure(failureText(error)),
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <StatusBar style="light" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <LinearGradient
          colors={[palette.dark, palette.darkRaised]}
          style={[styles.band, { paddingTop: insets.top + 40 }]}
        >
          <BrandMark size={52} />
          <AppText variant="lead" role="heading" color={palette.onDark}>
            {t('app.name')}
          </AppText>
          <AppText color={palette.onDark}>{t('signIn.tagline')}</AppText>
        </LinearGradient>
        <View style={styles.form}>
          {!apiAddress && <Callout tone="red" message={t('signIn.noAddress')} />}
          {expired && !tried && <Callout icon="lock" message={t('signIn.expired')} />}
          <LabelledInput
            label={t('signIn.identifier')}
            problem={tried && problems.identifier}
            value={identifier}
            onChangeText={setIdentifier}
            inputMode="email"
            autoComplete="username"
            enterKeyHint="next"
            onSubmitEditing={() => passwordInput.current.focus()}
          />
          <PasswordInput
            ref={passwordInput}
            label={t('signIn.password')}
            problem={tried && problems.password}
            value={password}
            onChangeText={setPassword}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          {!isAlwaysKept() && (
            <Checkbox
              label={t('signIn.keep')}
              hint={t('signIn.keepHint')}
              checked={keep}
              onChange={setKeep}
            />
          )}
          {failure && <Callout tone="red" message={failure} />}
          <ActionButton label={t('signIn.submit')} busy={Boolean(task.running)} onPress={submit} />
          <AppText variant="small">{t('signIn.help')}</AppText>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  band: { padding: 24, gap: space.gap, borderBottomLeftRadius: 26, borderBottomRightRadius: 26 },
  form: { padding: space.gutter, paddingTop: 24, gap: space.gutter },
});
