import type { ColorName } from './themes';

/** The background and foreground pairs of buttons, tags, tiles and banners. Each reaches 4.5:1. */
export const TONES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
  surface: { background: 'surface', foreground: 'primary' },
  text: { background: 'transparent', foreground: 'primary' },
  danger: { background: 'error', foreground: 'onError' },
  dangerTonal: { background: 'errorContainer', foreground: 'error' },
  dangerText: { background: 'transparent', foreground: 'error' },
  plan: { background: 'planContainer', foreground: 'onPlanContainer' },
  neverVisited: { background: 'neverVisitedContainer', foreground: 'onNeverVisitedContainer' },
  header: { background: 'headerControl', foreground: 'onHeader' },
  hero: { background: 'onHero', foreground: 'hero' },
  heroTonal: { background: 'heroControl', foreground: 'onHero' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
