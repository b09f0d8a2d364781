import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';

export const fontFiles = { Inter_400Regular, Inter_600SemiBold, SpaceGrotesk_700Bold };

export const fontFamily = (name) => name;
