import {Rubik_400Regular} from '@expo-google-fonts/rubik/400Regular';
import {Rubik_500Medium} from '@expo-google-fonts/rubik/500Medium';
import {Rubik_700Bold} from '@expo-google-fonts/rubik/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type {TextStyle, ViewStyle} from 'react-native';

import {PAPER, RISK_COLOURS, VERDICT_COLOURS} from '../core/text/colours';

export const colours = {
  ...PAPER,
  /** The empty part of a bar. */
  track: '#E6E8EF',
  /** The edge of a control: 3:1 against the ground. */
  outline: '#8A8A96',
  midBlue: '#4D94FF',
  paleBlue: '#CCE0FF',
  danger: VERDICT_COLOURS.fail,
  paleDanger: '#FBEAE8',
  pass: VERDICT_COLOURS.pass,
  palePass: '#E6F4EB',
  paleWarning: '#FDF3D3',
  /** Snaps and their guides: like no risk, verdict or selection. */
  snap: '#A21CAF',
  scrim: 'rgba(0, 0, 0, 0.45)',
  risk: RISK_COLOURS,
  verdict: VERDICT_COLOURS,
} as const;

export const space = {xs: 4, s: 8, m: 12, l: 16, page: 20, xl: 32} as const;
export const radius = {field: 10, sheet: 20, pill: 999} as const;

export const sizes = {
  touch: 48,
  /** Lists and forms grow no wider. */
  column: 680,
  /** From this window width, sheets are side panels. */
  wide: 840,
  panel: 400,
} as const;

/** For `useFonts`, before the first screen. */
export const fontFiles = {
  Rubik_400Regular,
  Rubik_500Medium,
  Rubik_700Bold,
  ...MaterialIcons.font,
};

export const fonts = {
  regular: 'Rubik_400Regular',
  medium: 'Rubik_500Medium',
  bold: 'Rubik_700Bold',
} as const;

export const typography = {
  display: {fontFamily: fonts.bold, fontSize: 36, lineHeight: 42},
  heading: {fontFamily: fonts.bold, fontSize: 24, lineHeight: 30},
  title: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 24},
  strong: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 18},
  note: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 19},
} satisfies Record<string, TextStyle>;

/** Lifts a control or a sheet off the map. */
export const shadow: ViewStyle = {boxShadow: '0 2px 10px rgba(0, 0, 0, 0.25)'};

/** Centres content at a readable width. */
export const column: ViewStyle = {
  width: '100%',
  maxWidth: sizes.column,
  alignSelf: 'center',
};
