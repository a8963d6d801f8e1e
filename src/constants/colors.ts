/** Colours that are the same in light and dark. The `on*` colours are text on the first word. */
const SHARED_COLORS = {
  stageTop: '#23263F',
  stageBottom: '#14162A',
  onBackground: '#FFFFFF',
  onBackgroundMuted: '#C9CBE0',
  onBackgroundSuccess: '#8FE8B0',
  onBackgroundWarning: '#FFCB8F',
  onBackgroundError: '#FFBDBD',
  panel: '#FFFFFF17',
  panelBorder: '#FFFFFF24',
  accent: '#FFEAD7',
  onAccent: '#23263F',
  glow: '#FFB98A47',
  scrim: '#0C0D16B3',
  shadow: '#0C0D1659',
  duskTop: '#4F5288',
  duskMiddle: '#B9848E',
  duskBottom: '#FFC29E',
  silhouette: '#2E3250',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  backgroundTop: '#3E4260',
  backgroundBottom: '#2E3250',
  card: '#FFFFFF',
  inset: '#F4F3F8',
  border: '#E7E6EF',
  onCard: '#1D1F33',
  onCardMuted: '#62657D',
  button: '#3E4260',
  onButton: '#FFFFFF',
  tabBar: '#23263F',
  sleep: '#5353CE',
  exercise: '#B63E18',
  water: '#096E8A',
  success: '#1B7340',
  warning: '#9F4B08',
  error: '#BF1D2C',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  backgroundTop: '#1A1C2E',
  backgroundBottom: '#0C0D16',
  card: '#22243A',
  inset: '#2E3049',
  border: '#34374F',
  onCard: '#FFFFFF',
  onCardMuted: '#AEB0C8',
  button: '#FFEAD7',
  onButton: '#23263F',
  tabBar: '#33365A',
  sleep: '#A5A6FF',
  exercise: '#FF9B73',
  water: '#5CCDEB',
  success: '#5FD68C',
  warning: '#FFB35C',
  error: '#FF8A8A',
};

/** Returns the opaque hex `color` at 13% opacity: the fill of a chip or an icon square. */
export function getTint(color: string): string {
  return `${color}21`;
}
