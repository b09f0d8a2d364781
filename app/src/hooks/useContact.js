import { useCallback, useState } from 'react';
import { openLink } from '../services/outbound';
import { mailLink } from '../utils/contactLinks';

/**
 * Opens the dialer or the mail composer. `call(text, phones)` takes a contact as it was written and the
 * numbers that the server found in it. ContactSheet shows `prompt`: a choice of numbers, or text to copy.
 */
export function useContact() {
  const [prompt, setPrompt] = useState(null);

  const reach = useCallback(async (link, text) => {
    const opened = await openLink(link);
    setPrompt(opened ? null : { text, phones: [] });
  }, []);

  const call = useCallback(
    (text, phones = []) => {
      if (phones.length === 1) reach(`tel:${phones[0]}`, text);
      else setPrompt({ text, phones });
    },
    [reach],
  );

  const mail = (address) => reach(mailLink(address), address);

  return { call, mail, reach, prompt, dismiss: () => setPrompt(null) };
}
