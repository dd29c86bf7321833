export const colours = {
  ground: '#0A0F16',
  panel: '#111923',
  raised: '#18222F',
  selected: '#1A2838',
  line: '#243142',
  text: '#D9E1EA',
  secondary: '#A3B0BF',
  muted: '#8492A3',
  accent: '#62A8E8',
  button: '#2B6CA8',
  onButton: '#F2F6FA',
  good: '#4CBF8F',
  caution: '#E0A94A',
  danger: '#F0716B',
  bar: '#2B4763',
  scrim: 'rgba(2, 4, 8, 0.72)',
};

/** The wash and outline of something that carries a status. A tone is the name of a colour. */
export const tinted = (tone) => ({
  backgroundColor: `${colours[tone]}1A`,
  borderColor: `${colours[tone]}80`,
});

export const vesselTones = {
  underway: 'accent',
  in_port: 'good',
  at_anchor: 'good',
  in_yard: 'caution',
  laid_up: 'secondary',
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { tag: 4, control: 8, panel: 10, sheet: 16 };
export const TOUCH = 44;
export const OFFICE_WIDTH = 1024;

export const fonts = {
  regular: 'IBMPlexSans-Regular',
  semibold: 'IBMPlexSans-SemiBold',
  bold: 'IBMPlexSans-Bold',
  mono: 'JetBrainsMono-Medium',
};

export const type = {
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17, color: colours.secondary },
  tag: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
    color: colours.muted,
  },
  figure: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 20 },
  figureSmall: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 17, color: colours.secondary },
  figureLarge: { fontFamily: fonts.mono, fontSize: 26, lineHeight: 34 },
};

export const outlined = {
  backgroundColor: colours.panel,
  borderWidth: 1,
  borderColor: colours.line,
  borderRadius: radius.control,
};
export const ruled = { borderBottomWidth: 1, borderBottomColor: colours.line };

/** White paper would dazzle on a dark bridge. */
export const dimmed = { opacity: 0.75 };
