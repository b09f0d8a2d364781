import * as Linking from 'expo-linking';
import { Share } from 'react-native';

/** Resolves to whether an app is known to have taken the link. */
export async function openLink(url) {
  try {
    if (!(await Linking.canOpenURL(url))) return false;
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

export const canShareText = true;
export const shareText = (message) => Share.share({ message });
