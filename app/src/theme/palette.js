export const palette = {
  page: '#f6f4ef',
  card: '#ffffff',
  border: '#e7e4db',
  track: '#ebe8df',
  dark: '#1a1c20',
  darkRaised: '#34373f',
  scrim: '#1a1c2099',
  text: '#1a1c20',
  muted: '#5b606c',
  onDark: '#ffffff',
  mutedOnDark: '#a9adb6',
  lead: '#ffc93c',
  // The fill is too light to carry white text or to be text itself.
  accent: '#ff7a1a',
  accentText: '#bb4f00',
  accentTint: '#fff6ee',
  green: '#187d58',
  amber: '#8a5c0d',
  red: '#a5312c',
};

export const tones = {
  plain: { color: palette.muted, backgroundColor: '#f0eee8' },
  green: { color: palette.green, backgroundColor: '#e6f5ef' },
  amber: { color: palette.amber, backgroundColor: '#fdf3df' },
  red: { color: palette.red, backgroundColor: '#fdecea' },
};

export const ageingColours = {
  not_due: palette.mutedOnDark,
  days_1_30: palette.lead,
  days_31_60: palette.accent,
  days_61_90: '#f0564f',
  days_over_90: '#c73a78',
};
