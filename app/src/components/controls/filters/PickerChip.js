import { useState } from 'react';
import { t } from '../../../i18n/translate';
import Sheet from '../../layout/Sheet';
import Chip from '../Chip';
import { WrappingChips } from '../Chips';
import ChoiceList from './ChoiceList';

/** "All parties", for a `listing` that is not yet narrowed by `filter`. It goes straight to the choices. */
export default function PickerChip({ listing, filter }) {
  const [isOpen, setOpen] = useState(false);
  const question = t(`filters.${filter.name}.choose`);
  const close = () => setOpen(false);
  return (
    <WrappingChips label={question}>
      <Chip icon="chevron-down" label={t(`filters.${filter.name}.all`)} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={question} onClose={close}>
          <ChoiceList listing={listing} filter={filter} onDone={close} />
        </Sheet>
      )}
    </WrappingChips>
  );
}
