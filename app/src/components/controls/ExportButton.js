import { useState } from 'react';
import { t } from '../../i18n/translate';
import ExportSheet from './ExportSheet';
import IconButton from './IconButton';

/** Shares every row of `resource`, which is a request for the list or report declared as `name`. */
export default function ExportButton({ name, resource }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="share" label={t('export.open')} onPress={() => setOpen(true)} />
      {isOpen && <ExportSheet name={name} resource={resource} onClose={() => setOpen(false)} />}
    </>
  );
}
