import { useColorScheme } from 'react-native';

const DAY_COLORS = {
  sky: '#DFF3E6',
  sun: '#F5C451',
  cloud: '#FFFFFF',
  star: '#CFE6DA',
  /** The opacity of the stars and the lamp's beam. */
  nightOpacity: 0,
  farHill: '#BFE9CF',
  nearHill: '#9BDDB6',
  meadow: '#1FA866',
  foreground: '#0B5D3B',
  road: '#F4EAD0',
  tree: '#178A54',
  farTree: '#6CC796',
  pulse: '#D63B34',
  tire: '#12211A',
  frame: '#0B5D3B',
  battery: '#12211A',
  bag: '#E9B020',
  jacket: '#EE7B2B',
  sleeve: '#D4621A',
  nearLeg: '#27466E',
  farLeg: '#1A3050',
  skin: '#D9A07A',
  hair: '#8D9691',
  shoe: '#FFFFFF',
};

type WelcomeColors = typeof DAY_COLORS;

const NIGHT_COLORS: WelcomeColors = {
  ...DAY_COLORS,
  sky: '#10262A',
  sun: '#F3EBCB',
  cloud: '#1C3A3D',
  nightOpacity: 1,
  farHill: '#153833',
  nearHill: '#17483A',
  meadow: '#146040',
  foreground: '#0E3A27',
  road: '#3C5A4C',
  tree: '#1F8455',
  farTree: '#1B5C43',
  pulse: '#FF7A6E',
  tire: '#DCE8E0',
  frame: '#4FE08F',
  battery: '#06200F',
  nearLeg: '#6F9FDB',
  farLeg: '#4A76AD',
  hair: '#C9D1CC',
};

/** The palette of the Welcome illustration: day in light mode, night in dark mode. */
export function useWelcomeColors(): WelcomeColors {
  return useColorScheme() === 'dark' ? NIGHT_COLORS : DAY_COLORS;
}
