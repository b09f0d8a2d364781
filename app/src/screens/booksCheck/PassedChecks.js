import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Tappable from '../../components/controls/Tappable';
import AppText from '../../components/layout/AppText';
import Icon from '../../components/layout/Icon';
import { plural } from '../../i18n/translate';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { checkPassed } from './checkText';

/** How many checks found nothing, and on a tap what they looked for. */
export default function PassedChecks({ checks }) {
  const [expanded, setExpanded] = useState(false);
  return (
    <View style={styles.card}>
      <Tappable aria-expanded={expanded} onPress={() => setExpanded(!expanded)} style={layout.row}>
        <Icon name="check" size={16} color={palette.green} />
        <AppText variant="strong" color={palette.green} style={layout.fill}>
          {plural('checks.foundNothing', checks.length)}
        </AppText>
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={16} />
      </Tappable>
      {expanded && (
        <View style={styles.checks}>
          {checks.map((check) => (
            <AppText key={check} variant="small">
              {checkPassed(check)}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.card, paddingHorizontal: space.wide },
  checks: { gap: space.gap, paddingBottom: space.wide },
});
