import { useEffect } from 'react';

/** While a screen is open above the tabs, one extra history entry lets the browser's Back close it. */
export function useBackButton(navigation) {
  useEffect(() => {
    const isHeld = () => window.history.state?.holdsBack === true;
    const isCovered = () => navigation.isReady() && navigation.getRootState().index > 0;
    const hold = () => isCovered() && !isHeld() && window.history.pushState({ holdsBack: true }, '');
    const onBack = () => isCovered() && !isHeld() && navigation.goBack();

    const stopListening = navigation.addListener('state', hold);
    window.addEventListener('popstate', onBack);
    return () => {
      stopListening();
      window.removeEventListener('popstate', onBack);
    };
  }, [navigation]);
}
