import { useState } from 'react';
import { useFollowedSources } from '../../hooks/useSources';
import { t } from '../../i18n/translate';
import { palette } from '../../theme/palette';
import { recentMoment } from '../../utils/dateText';
import Tappable from '../controls/Tappable';
import AppText from '../layout/AppText';
import Card from '../layout/Card';
import Icon from '../layout/Icon';
import Sheet from '../layout/Sheet';
import Banner from './Banner';

function noticeText(unread) {
  if (unread.length > 1) return t('source.unread.several', { count: unread.length });
  const [{ name, saved_at: savedAt }] = unread;
  if (!savedAt) return t('source.unread.missing', { name });
  return t('source.unread.outdated', { name, time: recentMoment(savedAt) });
}

/** A folder's problem is that of each file in it, and is told once. */
function namesByProblem(unread) {
  const problems = [...new Set(unread.map(({ problem }) => problem))];
  return problems.map((problem) => ({
    problem,
    names: unread.filter((source) => source.problem === problem).map(({ name }) => name),
  }));
}

function UnreadSources({ unread }) {
  const [explaining, setExplaining] = useState(false);
  return (
    <>
      <Tappable aria-label={noticeText(unread)} onPress={() => setExplaining(true)}>
        <Banner icon="alert-triangle" message={noticeText(unread)}>
          <Icon name="chevron-right" size={16} color={palette.amber} />
        </Banner>
      </Tappable>
      {explaining && (
        <Sheet title={t('source.cause')} onClose={() => setExplaining(false)}>
          {namesByProblem(unread).map(({ problem, names }) => (
            <Card key={problem} title={names.join(', ')}>
              <AppText selectable>{problem}</AppText>
            </Card>
          ))}
          <AppText variant="small">{t('source.causeHint')}</AppText>
        </Sheet>
      )}
    </>
  );
}

/** Shows for as long as the latest state of a spreadsheet is not in the figures, and opens the cause. */
export default function SourceNotice({ companyId }) {
  const unread = useFollowedSources(companyId).filter(({ problem }) => problem);
  return unread.length > 0 && <UnreadSources unread={unread} />;
}
