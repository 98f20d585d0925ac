export type Tone = 'neutral' | 'accent' | 'info' | 'warning' | 'success' | 'danger';

export interface Colours {
  ground: string;
  surface: string;
  sunken: string;
  hairline: string;
  /** The edge of a control, which needs more contrast than a divider. */
  outline: string;
  text: string;
  muted: string;
  accent: string;
  onAccent: string;
  scrim: string;
  /** Each ink is readable on its own wash, and on the ground and surface. */
  tones: Record<Tone, { ink: string; wash: string }>;
}

export const light: Colours = {
  ground: '#F3F3F1',
  surface: '#FFFFFF',
  sunken: '#E8E8E5',
  hairline: '#D6D6D2',
  outline: '#868A90',
  text: '#17191C',
  muted: '#585D64',
  accent: '#B4430E',
  onAccent: '#FFFFFF',
  scrim: 'rgba(18, 19, 21, 0.5)',
  tones: {
    neutral: { ink: '#4B5057', wash: '#E8E8E5' },
    accent: { ink: '#A63D0C', wash: '#FAE8DD' },
    info: { ink: '#1A569E', wash: '#E2ECF8' },
    warning: { ink: '#774B00', wash: '#FAEDCD' },
    success: { ink: '#1B6336', wash: '#DEF0E3' },
    danger: { ink: '#AE231C', wash: '#FAE5E3' },
  },
};

export const dark: Colours = {
  ground: '#121315',
  surface: '#1C1E21',
  sunken: '#292C30',
  hairline: '#35383D',
  outline: '#70757D',
  text: '#F1F1EE',
  muted: '#A4A9B0',
  accent: '#F2803F',
  onAccent: '#1A0C04',
  scrim: 'rgba(0, 0, 0, 0.65)',
  tones: {
    neutral: { ink: '#B9BDC3', wash: '#292C30' },
    accent: { ink: '#F6975F', wash: '#382115' },
    info: { ink: '#8DBBF5', wash: '#172A42' },
    warning: { ink: '#EFC15E', wash: '#372B0F' },
    success: { ink: '#7BD39B', wash: '#143020' },
    danger: { ink: '#F79A92', wash: '#3E1B19' },
  },
};
