import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { queryClient } from '../../api/queryClient';
import { t } from '../../i18n/translate';
import { dropCached } from '../../offline/replyCache';
import { space } from '../../theme/layout';
import StateCard from './StateCard';

/** A damaged cache entry can still be valid JSON, so the first crash empties the cache and starts over. */
export default class CrashGuard extends Component {
  state = { crashed: false };
  restarted = false;

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch() {
    if (!this.restarted) this.restart();
  }

  restart = () => {
    this.restarted = true;
    dropCached(() => true);
    queryClient.clear();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View style={styles.screen}>
        <StateCard
          icon="alert-circle"
          title={t('failure.unexpected')}
          actions={[{ label: t('action.retry'), onPress: this.restart }]}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center', padding: space.gutter } });
