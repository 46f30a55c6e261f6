export const lightColors = {
  background: '#F7F4ED',
  backgroundEnd: '#E9F0E7',
  surface: '#FFFFFF',
  border: '#E7E3DA',
  controlBorder: '#7E8882',
  track: '#CFD0C6',
  text: '#15201B',
  textMuted: '#56615B',
  accent: '#0B6E52',
  onAccent: '#FFFFFF',
  accentSoft: '#DDEFE5',
  hero: '#12201B',
  heroTile: '#23332D',
  heroText: '#F7F4ED',
  heroAccent: '#93DDBB',
  heroMuted: '#BCCBC3',
  heroWarning: '#FFB4A8',
  warning: '#9E3D19',
  warningSoft: '#FBE6D9',
  ai: '#5546B0',
  aiSoft: '#EBE7FA',
  danger: '#C0291F',
  avatar: '#F3EAD3',
  /** `positive` and `negative` are fills under white glyphs in both themes. */
  positive: '#12805C',
  negative: '#D5352B',
  recording: '#FF6B5C',
  white: '#FFFFFF',
  backdrop: '#0A110E99',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0F1613',
  backgroundEnd: '#121D18',
  surface: '#1B2521',
  border: '#2D3934',
  controlBorder: '#717E77',
  track: '#46554E',
  text: '#F2F0E9',
  textMuted: '#A9B4AE',
  accent: '#6FD3A8',
  onAccent: '#0B1F17',
  accentSoft: '#1D3A2F',
  hero: '#173B2F',
  heroTile: '#234C3E',
  heroAccent: '#A5E6C8',
  warning: '#F2A583',
  warningSoft: '#3D2619',
  ai: '#BDB3F7',
  aiSoft: '#2B2748',
  danger: '#FF8A7E',
  avatar: '#37321F',
  backdrop: '#000000A6',
};

/** The fill and content colours of buttons, pills, tiles and notices. */
export const tones = {
  primary: { background: 'accent', foreground: 'onAccent' },
  accent: { background: 'accentSoft', foreground: 'accent' },
  ai: { background: 'aiSoft', foreground: 'ai' },
  warning: { background: 'warningSoft', foreground: 'warning' },
  danger: { background: 'surface', foreground: 'danger' },
  surface: { background: 'surface', foreground: 'text' },
  neutral: { background: 'border', foreground: 'textMuted' },
  avatar: { background: 'avatar', foreground: 'text' },
  hero: { background: 'heroTile', foreground: 'heroAccent' },
  heroControl: { background: 'heroTile', foreground: 'heroText' },
  heroSelected: { background: 'heroText', foreground: 'hero' },
  heroPrimary: { background: 'heroAccent', foreground: 'hero' },
  positive: { background: 'positive', foreground: 'white' },
  negative: { background: 'negative', foreground: 'white' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

export type Tone = keyof typeof tones;
