import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { readAhead } from '../api/readAhead';
import { useCompany } from './useCompany';
import { requestsBehind } from './requestsBehind';

const REST_MS = 80;

/**
 * Reads ahead for the `[screen, params]` links that `linksInView()` gives, whenever the screen has been in
 * view and at rest for a moment. Call the function that it returns when the screen moves.
 */
export function useReadAhead(linksInView) {
  const navigation = useNavigation();
  const books = useCompany();
  const timer = useRef(null);

  function waitForRest() {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      if (navigation.isFocused()) readAhead(linksInView().flatMap((link) => requestsBehind(link, books)));
    }, REST_MS);
  }

  useEffect(() => {
    waitForRest();
    const stopListening = navigation.addListener('focus', waitForRest);
    return () => {
      stopListening();
      clearTimeout(timer.current);
    };
  });

  useEffect(() => navigation.addListener('blur', () => readAhead([])), [navigation]);

  return waitForRest;
}
