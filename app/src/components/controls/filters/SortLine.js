import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { layout, overhang, space, TOUCH_SIZE } from '../../../theme/layout';
import { palette } from '../../../theme/palette';
import AppText from '../../layout/AppText';
import Icon from '../../layout/Icon';
import IconButton from '../IconButton';
import Tappable from '../Tappable';
import FilterSheet from './FilterSheet';
import { sortText } from './sortText';

const DRAWN_HEIGHT = 24;

/** Above summary lines: their `count`, the order that they are in, and a button that turns it round. */
export default function SortLine({ listing, count }) {
  const [choosing, setChoosing] = useState(false);
  const { sort } = listing;
  const order = sortText(listing.layout, sort);
  const reversed = { key: sort.key, falls: !sort.falls };
  return (
    <View style={styles.line}>
      <AppText variant="strong" style={styles.count}>
        {count}
      </AppText>
      <View style={styles.controls}>
        <Tappable
          aria-label={t('sort.change', { order })}
          onPress={() => setChoosing(true)}
          style={styles.order}
        >
          <AppText variant="chip" color={palette.accentText} style={layout.shrink}>
            {order}
          </AppText>
          <Icon name="chevron-down" size={14} color={palette.accentText} />
        </Tappable>
        <IconButton
          icon={sort.falls ? 'arrow-down' : 'arrow-up'}
          size={16}
          label={t('sort.reverse', { order: sortText(listing.layout, reversed) })}
          onPress={() => sort.set(reversed)}
        />
      </View>
      {choosing && (
        <FilterSheet title={t('sort.title')} listing={listing} onClose={() => setChoosing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...layout.spread, ...overhang(DRAWN_HEIGHT), paddingLeft: 2 },
  // It keeps clear of what is above when large text sends the controls to the next line.
  count: { paddingVertical: (TOUCH_SIZE - DRAWN_HEIGHT) / 2 },
  controls: { flexDirection: 'row', marginLeft: 'auto', marginRight: -2, maxWidth: '100%' },
  order: { ...layout.row, ...layout.shrink, gap: space.tight },
});
