import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCompany } from '../../hooks/useCompany';
import { useOpen } from '../../hooks/useOpen';
import { t } from '../../i18n/translate';
import { layout, space, TOUCH_SIZE } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { recentMoment } from '../../utils/dateText';
import { joinWithDots } from '../../utils/text';
import { CompanyMark, CompanyName } from '../controls/CompanySwitch';
import IconButton from '../controls/IconButton';
import Tappable from '../controls/Tappable';
import LoadingBar from '../states/LoadingBar';
import { HeaderSubtitle, HeaderTitle } from './HeaderText';
import Icon from './Icon';

const SUBTITLE_HEIGHT = 24;

function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      size={24}
      color={palette.text}
      label={t('action.back')}
      onPress={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}

function FindButton() {
  const open = useOpen();
  return <IconButton icon="search" label={t('find.title')} onPress={open(['find'])} />;
}

/** The line under the title, which gives the time of the figures and refreshes them. */
function RefreshLine({ subtitle, runningTotal, fetchedAt, afterTime, onRefresh }) {
  const updated = fetchedAt && t('state.updated', { time: recentMoment(fetchedAt) });
  const text = joinWithDots(!runningTotal && subtitle, updated, updated && afterTime);
  return (
    <View style={styles.refresh}>
      <View style={styles.subtitle}>
        {Boolean(runningTotal) && (
          <HeaderSubtitle variant="tag" color={palette.accentText}>
            {runningTotal}
          </HeaderSubtitle>
        )}
        <View style={styles.time}>
          <HeaderSubtitle>{text || t('action.refresh')}</HeaderSubtitle>
          <Icon name="refresh-cw" size={10} color={palette.accentText} />
        </View>
      </View>
      {/* It lies over the text, which a screen reader would skip inside a button with a name of its own. */}
      <Tappable aria-label={t('action.refresh')} onPress={onRefresh} style={StyleSheet.absoluteFill}>
        {({ pressed }) => pressed && <View style={styles.veil} />}
      </Tappable>
    </View>
  );
}

/**
 * With a `title` it leads back, and names the company unless there is another `subtitle`. Without one
 * it is a tab's header, which switches the company and leads to Find. `children` are its buttons.
 */
export default function ScreenHeader({ title, subtitle, loading, children, ...refreshLine }) {
  const { company } = useCompany();
  const { top } = useSafeAreaInsets();
  const shownSubtitle = subtitle ?? (title && company.name);
  const hasSecondLine = Boolean(refreshLine.onRefresh || shownSubtitle);
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.bar}>
        {title ? <BackButton /> : <CompanyMark />}
        <View style={layout.fill}>
          <View style={[styles.title, hasSecondLine && styles.aboveSubtitle, title && styles.untouchable]}>
            {title ? <HeaderTitle>{title}</HeaderTitle> : <CompanyName />}
          </View>
          {refreshLine.onRefresh && <RefreshLine subtitle={shownSubtitle} {...refreshLine} />}
          {hasSecondLine && !refreshLine.onRefresh && (
            <View style={styles.subtitle}>
              <HeaderSubtitle>{shownSubtitle}</HeaderSubtitle>
            </View>
          )}
        </View>
        {!title && <FindButton />}
        {children}
      </View>
      {loading && <LoadingBar />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: palette.card, borderBottomWidth: 1, borderColor: palette.border },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: space.tight },
  title: { flexDirection: 'row', alignSelf: 'flex-start', maxWidth: '100%', minHeight: 22, zIndex: 1 },
  aboveSubtitle: { marginTop: 6 },
  untouchable: { pointerEvents: 'none' },
  // Its target reaches up behind the title, since one line of small text is too thin for a thumb.
  refresh: { marginTop: SUBTITLE_HEIGHT - TOUCH_SIZE, paddingTop: TOUCH_SIZE - SUBTITLE_HEIGHT },
  veil: { flex: 1, backgroundColor: palette.card },
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    minHeight: SUBTITLE_HEIGHT,
    paddingTop: 2,
    paddingRight: space.gap,
    paddingBottom: 6,
  },
  time: { ...layout.row, ...layout.shrink, gap: 5 },
});
