import { StyleSheet, View } from 'react-native';
import { useOpen } from '../../hooks/useOpen';
import { BORDER_WIDTH, layout, radius, space, TOUCH_SIZE } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { nameOrBlank } from '../../utils/text';
import Tappable from '../controls/Tappable';
import AppText from '../layout/AppText';
import Facts from '../layout/Facts';
import Icon from '../layout/Icon';
import Tag from '../layout/Tag';

/**
 * How a record or a summary line reads in a list. Blank tags and details are left out.
 * @typedef {object} Row
 * @property {string} title
 * @property {{label: string, tone?: string}[]} [tags] After the title
 * @property {string} [figure] At the right of the title, in `figureColour` if there is one
 * @property {string[]} [details] Small text under the title, one line each
 * @property {string} [note] Under the figure; a tag if it has a `noteTone`
 * @property {number} [share] From 0 to 1: the length of a slim bar
 * @property {boolean} [quiet] For a row that is no record, such as an opening balance
 * @property {boolean} [isRecord] A single record, which needs no arrow to show that it opens
 * @property {[string, object]} [opens] The screen and parameters that a tap leads to
 * @property {object[]} [facts] What a tap shows in place, for a record that has no screen
 */

// A detail of fewer letters keeps only its own width, which leaves the rest of the line to the note.
const SHORT_DETAIL = 24;

function Title({ title, tags, quiet }) {
  const text = (
    <AppText
      variant={quiet ? 'body' : 'strong'}
      color={quiet && palette.muted}
      style={tags.length > 0 ? styles.beforeTags : styles.left}
    >
      {nameOrBlank(title)}
    </AppText>
  );
  if (tags.length === 0) return text;
  return (
    <View style={[styles.left, styles.tagged]}>
      {text}
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  );
}

function Figure({ figure, colour, arrow }) {
  const text = (
    <AppText variant="strong" color={colour} style={arrow ? layout.shrink : layout.amount}>
      {figure}
    </AppText>
  );
  if (!arrow) return text;
  return (
    <View style={styles.withArrow}>
      {text}
      <Icon name={arrow} size={16} />
    </View>
  );
}

function Note({ note, tone }) {
  if (tone) return <Tag label={note} tone={tone} style={layout.amount} />;
  return (
    <AppText variant="small" style={layout.amount}>
      {note}
    </AppText>
  );
}

function arrowOf({ facts, isRecord }, { expanded, isTappable }) {
  if (facts) return expanded ? 'chevron-up' : 'chevron-down';
  return isTappable && !isRecord ? 'chevron-right' : null;
}

/** Draws a Row. `first` and `last` close the card that a run of rows makes; `onPress` may stand in for `opens`. */
export default function RecordRow({ first, last, expanded, onPress, ...row }) {
  const { title, tags = [], figure, figureColour, details = [], note, noteTone, share, quiet, facts } = row;
  const open = useOpen();
  const press = onPress ?? open(row.opens);
  const Body = press ? Tappable : View;
  const [firstDetail, ...otherDetails] = details.filter(Boolean);

  return (
    <View testID="row" style={[styles.row, first && styles.first, last && styles.last]}>
      <Body onPress={press} aria-expanded={facts && expanded} style={[styles.body, !first && styles.ruled]}>
        <View style={styles.pair}>
          <Title title={title} tags={tags.filter(Boolean)} quiet={quiet} />
          <Figure
            figure={figure}
            colour={figureColour}
            arrow={arrowOf(row, { expanded, isTappable: Boolean(press) })}
          />
        </View>
        {Boolean(firstDetail || note) && (
          <View style={styles.pair}>
            <AppText
              variant="small"
              style={firstDetail?.length < SHORT_DETAIL ? styles.shortLeft : styles.left}
            >
              {firstDetail}
            </AppText>
            {Boolean(note) && <Note note={note} tone={noteTone} />}
          </View>
        )}
        {otherDetails.map((detail, index) => (
          <AppText key={index} variant="small">
            {detail}
          </AppText>
        ))}
        {share > 0 && <View testID="share-bar" style={[styles.bar, { width: `${share * 100}%` }]} />}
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
    paddingHorizontal: space.card,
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
  body: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingVertical: space.gap, gap: 2 },
  ruled: { borderTopWidth: 1, borderColor: palette.border },
  pair: { ...layout.spread, alignItems: 'flex-start', columnGap: space.gap },
  // The text wraps beside the amount down to this width; below it, the amount takes its own line.
  left: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  shortLeft: { flexGrow: 1, flexShrink: 1 },
  beforeTags: { flexShrink: 1, maxWidth: '100%' },
  tagged: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.close },
  withArrow: { ...layout.row, gap: 2, marginLeft: 'auto', marginRight: -2, maxWidth: '100%' },
  bar: { height: 3, minWidth: 3, marginTop: 2, borderRadius: 2, backgroundColor: palette.accent },
});
