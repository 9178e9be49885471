const sharedColors = {
  neverVisited: '#2BFF66',
  neverVisitedHalo: 'rgba(43, 255, 102, 0.28)',
  onNeverVisited: '#04310F',
  hero: '#0A4352',
  onHero: '#FFFFFF',
  onHeroMuted: '#DCEFF4',
  heroAccent: '#A5FFBF',
  heroControl: 'rgba(255, 255, 255, 0.12)',
  brandPin: '#0B6E86',
  userPosition: '#1A73E8',
  transparent: 'transparent',
};

const lightColors = {
  ...sharedColors,
  background: '#F5F3F0',
  surface: '#FFFFFF',
  surfaceMuted: '#EDE9E3',
  text: '#22292B',
  textMuted: '#666360',
  border: '#E8E4DF',
  outline: '#948E86',
  primary: '#0B6E86',
  primaryMuted: '#A8D5E2',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F2F6',
  onHeader: '#0A2F3A',
  headerControl: 'rgba(255, 255, 255, 0.4)',
  neverVisitedContainer: '#D9FFE4',
  onNeverVisitedContainer: '#0A5A26',
  planContainer: '#F7EED6',
  onPlanContainer: '#7A5C14',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCE9E7',
  inverseSurface: '#22292B',
  onInverseSurface: '#F1EFEA',
  inversePrimary: '#8ADCF2',
  scrim: 'rgba(16, 23, 26, 0.45)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...sharedColors,
  background: '#10171A',
  surface: '#1A2428',
  surfaceMuted: '#243136',
  text: '#F1EFEA',
  textMuted: '#A3B0B5',
  border: '#2B393F',
  outline: '#6C7D84',
  primary: '#5CC4E0',
  primaryMuted: '#27596A',
  onPrimary: '#06252E',
  primaryContainer: '#15343E',
  onHeader: '#F1EFEA',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  neverVisitedContainer: '#10361D',
  onNeverVisitedContainer: '#7DFFA3',
  planContainer: '#3A3115',
  onPlanContainer: '#E5CB85',
  error: '#FF9A92',
  onError: '#3D0906',
  errorContainer: '#42201E',
  inverseSurface: '#F1EFEA',
  onInverseSurface: '#22292B',
  inversePrimary: '#0B6E86',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

type Gradient = readonly [start: string, end: string];

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  gradients: Record<'header' | 'hero' | 'plan', Gradient>;
  /** Values for the `boxShadow` style. */
  shadows: Record<'card' | 'control' | 'floating', string>;
}

const sharedGradients = { hero: ['#0A4352', '#0B6E86'], plan: ['#C9A961', '#EADFCB'] } as const;

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  gradients: { ...sharedGradients, header: ['#66C3DE', '#EADFCB'] },
  shadows: {
    card: '0 4px 14px rgba(150, 120, 60, 0.09)',
    control: '0 1px 3px rgba(34, 41, 43, 0.14)',
    floating: '0 3px 14px rgba(34, 41, 43, 0.16)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  gradients: { ...sharedGradients, header: ['#0C4A5B', '#3B3A30'] },
  shadows: {
    card: '0 4px 14px rgba(0, 0, 0, 0.18)',
    // A shadow cannot separate two dark surfaces, so these start with a hairline ring.
    control: '0 0 0 1px rgba(255, 255, 255, 0.1), 0 1px 3px rgba(0, 0, 0, 0.4)',
    floating: '0 0 0 1px rgba(255, 255, 255, 0.16), 0 3px 14px rgba(0, 0, 0, 0.5)',
  },
};
