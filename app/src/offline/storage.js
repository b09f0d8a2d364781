export { default as storage } from '@react-native-async-storage/async-storage';

// A phone is one person's, so what it saves always stays.
export const isAlwaysKept = () => true;
export const isKept = () => true;
export function setKept() {}
