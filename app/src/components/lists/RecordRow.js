import { StyleSheet, View } from 'react-native';
import { useOpen } from '../../hooks/useOpen';
import { t } from '../../i18n/translate';
import { BORDER_WIDTH, layout, radius, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import AppText from '../layout/AppText';
import Facts from '../layout/Facts';
import Icon from '../layout/Icon';
import Tag from '../layout/Tag';
import Tappable from '../controls/Tappable';

/**
 * One row of any list. `opens` is the `[screen, params]` that a tap leads to; a row with `facts`
 * expands in place instead. `share`, from 0 to 1, draws a slim bar.
 */
export default function RecordRow({
  title,
  tags = [],
  figure,
  figureColour,
  lines = [],
  note,
  noteTone,
  share,
  quiet,
  opens,
  facts,
  first,
  last,
  expanded,
  onExpand,
}) {
  const open = useOpen();
  const onPress = facts ? () => onExpand(!expanded) : open(opens);
  const Body = onPress ? Tappable : View;
  const [firstLine, ...otherLines] = lines.filter(Boolean);

  return (
    <View testID="row" style={[styles.row, first && styles.first, last && styles.last]}>
      <Body onPress={onPress} aria-expanded={facts && expanded} style={[styles.body, !first && styles.ruled]}>
        <View style={styles.pair}>
          <View style={[styles.left, styles.title]}>
            <AppText variant={quiet ? 'body' : 'strong'} color={quiet && palette.muted} style={layout.shrink}>
              {title.trim() || t('row.blank')}
            </AppText>
            {tags.filter(Boolean).map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </View>
          <View style={styles.right}>
            <AppText variant="strong" color={figureColour} style={layout.shrink}>
              {figure}
            </AppText>
            {onPress && <Icon name={`chevron-${facts ? (expanded ? 'up' : 'down') : 'right'}`} size={14} />}
          </View>
        </View>
        {Boolean(firstLine || note) && (
          <View style={styles.pair}>
            <AppText variant="small" style={styles.left}>
              {firstLine}
            </AppText>
            {Boolean(note) && (
              <View style={styles.right}>
                {noteTone ? (
                  <Tag label={note} tone={noteTone} />
                ) : (
                  <AppText variant="small" style={layout.shrink}>
                    {note}
                  </AppText>
                )}
              </View>
            )}
          </View>
        )}
        {otherLines.map((line, index) => (
          <AppText key={index} variant="small">
            {line}
          </AppText>
        ))}
        {share !== undefined && (
          <View testID="share-bar" style={styles.track}>
            <View style={[styles.share, { width: `${share * 100}%` }]} />
          </View>
        )}
      </Body>
      {expanded && <Facts facts={facts.map((fact) => ({ ...fact, onPress: open(fact.opens) }))} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    paddingHorizontal: space.wide,
  },
  first: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  body: { paddingVertical: 10, gap: 3 },
  ruled: { borderTopWidth: 1, borderColor: palette.border },
  pair: { ...layout.spread, alignItems: 'flex-start', columnGap: space.gap },
  // The text wraps beside the amount down to this width; below it, the amount takes its own line.
  left: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  right: { flexDirection: 'row', alignItems: 'center', gap: 2, marginLeft: 'auto', maxWidth: '100%' },
  track: {
    height: 4,
    borderRadius: 2,
    marginTop: space.tight,
    backgroundColor: palette.track,
    overflow: 'hidden',
  },
  share: { height: 4, backgroundColor: palette.accent },
});
