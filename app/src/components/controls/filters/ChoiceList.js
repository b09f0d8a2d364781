import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { layout, space } from '../../../theme/layout';
import { palette } from '../../../theme/palette';
import AppText from '../../layout/AppText';
import Icon from '../../layout/Icon';
import RetryCard from '../../states/RetryCard';
import SearchRow from '../SearchRow';
import Tappable from '../Tappable';
import { choiceName, useChoices } from './useChoices';

function Choice({ name, contact, isChosen, ruled, onPress }) {
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.choice, ruled && styles.ruled]}
    >
      <View style={layout.fill}>
        <AppText variant={isChosen ? 'strong' : 'body'}>{name}</AppText>
        {Boolean(contact) && <AppText variant="small">{contact}</AppText>}
      </View>
      {isChosen && <Icon name="check" color={palette.accentText} />}
    </Tappable>
  );
}

/** Inside a sheet, picks the party or the truck that a `listing` is narrowed to. */
export default function ChoiceList({ listing, filter, onDone }) {
  const [q, setQ] = useState('');
  const { body, error, outdated, refresh } = useChoices(filter, { q });
  const chosenId = listing.params[filter.name] ?? '';
  const everyone = { id: '', name: t(`filters.${filter.name}.all`) };
  const choices = [...(q ? [] : [everyone]), ...(body?.items ?? [])];

  function choose(id) {
    onDone();
    listing.setParams({ [filter.name]: id });
  }

  return (
    <View style={styles.content}>
      <SearchRow autoFocus search={{ q, set: setQ }} hint={t(`filters.${filter.name}.search`)} />
      {choices.length > 0 && (
        <View role="radiogroup" style={[styles.card, outdated && layout.dimmed]}>
          {choices.map((choice, index) => (
            <Choice
              key={choice.id}
              name={choiceName(choice)}
              contact={choice.namesake && choice.contact}
              isChosen={choice.id === chosenId}
              ruled={index > 0}
              onPress={() => choose(choice.id)}
            />
          ))}
        </View>
      )}
      {!body && !error && <ActivityIndicator aria-label={t('state.loading')} color={palette.accent} />}
      {!body && error && <RetryCard error={error} onRetry={refresh} />}
      {body && !outdated && choices.length === 0 && <AppText>{t('empty.search', { search: q })}</AppText>}
      {Boolean(body?.next_page) && <AppText variant="small">{t('filters.typeForMore')}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  // The sheet keeps some height, so that the search box stays put as the choices dwindle.
  content: { minHeight: 440, gap: space.gap, paddingTop: space.tight },
  card: { ...layout.card, paddingHorizontal: space.card },
  choice: { ...layout.row, paddingVertical: space.close },
  ruled: { borderTopWidth: 1, borderColor: palette.border },
});
