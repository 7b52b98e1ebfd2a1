import { CLASS_COLORS } from '@/domain/layout/color';

import { cycleTones, definePalettes } from './palette';

const DARK_GLASS = {
  textColor: '#FFFFFF',
  displayColor: '#FFFFFF',
  blocks: { fill: '#FFFFFF', fillOpacity: 0.1, borderColor: 'rgba(255, 255, 255, 0.2)', hasMarker: true },
};
const LIGHT_GLASS = {
  tintColor: '#FFFFFF',
  // The text is dark, so a dark class colour cannot be used as it is.
  getTone: cycleTones(...CLASS_COLORS),
  blocks: { fillOpacity: 0.42, borderColor: 'rgba(255, 255, 255, 0.85)' },
};

export const GLASS_PALETTES = definePalettes([
  {
    ...DARK_GLASS,
    name: 'aurora',
    swatchColors: ['#0FB5A8', '#3B35B5'],
    backgroundColor: '#141C4B',
    glows: [
      { x: 1, y: 0.04, radius: 0.44, color: '#2A62F0' },
      { x: -0.05, y: 0.38, radius: 0.44, color: '#0FB5A8' },
      { x: 1.05, y: 0.66, radius: 0.46, color: '#7C4DFF' },
      { x: 0.15, y: 1.02, radius: 0.38, color: '#FF6B8E' },
    ],
    discs: [
      { x: 0.93, y: 0.385, radius: 0.125, color: '#56A8FF' },
      { x: 0.04, y: 0.86, radius: 0.13, color: '#FF7F86' },
    ],
    cardColor: '#1D2358',
    tintColor: '#171C6B',
    photoTintColor: '#0C0B22',
  },
  {
    ...DARK_GLASS,
    name: 'sunset',
    swatchColors: ['#FF7433', '#8A1F6B'],
    backgroundColor: '#2B0F45',
    glows: [
      { x: 1, y: 0.36, radius: 0.5, color: '#E8347C' },
      { x: -0.1, y: 0.1, radius: 0.42, color: '#5A2BD0' },
      { x: 0.2, y: 1, radius: 0.52, color: '#FF7433' },
    ],
    discs: [{ x: 0.8, y: 0.345, radius: 0.1, color: '#FF9A4D' }],
    cardColor: '#3A1245',
    tintColor: '#3A0A3F',
    photoTintColor: '#22061F',
  },
  {
    ...DARK_GLASS,
    name: 'lagoon',
    swatchColors: ['#22B389', '#04302E'],
    backgroundColor: '#03201F',
    glows: [
      { x: -0.05, y: 0.3, radius: 0.46, color: '#0C9A6A' },
      { x: 1.1, y: 0.62, radius: 0.46, color: '#0879A3' },
      { x: 0.3, y: 1.06, radius: 0.34, color: '#6DB536' },
    ],
    discs: [
      { x: 0.08, y: 0.36, radius: 0.1, color: '#35C995' },
      { x: 0.97, y: 0.85, radius: 0.13, color: '#22B3C9' },
    ],
    cardColor: '#08332F',
    tintColor: '#022624',
    photoTintColor: '#021614',
  },
  {
    ...LIGHT_GLASS,
    name: 'sky',
    swatchColors: ['#7DB7FA', '#E4EFFD'],
    backgroundColor: '#D5E8FC',
    glows: [
      { x: 0.1, y: 0.02, radius: 0.52, color: '#7DB7FA' },
      { x: 1.1, y: 0.58, radius: 0.42, color: '#B5A8FA' },
      { x: 0, y: 0.98, radius: 0.42, color: '#7FDDE0' },
    ],
    discs: [
      { x: 0.9, y: 0.36, radius: 0.115, color: '#FFFFFF' },
      { x: 0.06, y: 0.86, radius: 0.12, color: '#6FB0F7' },
    ],
    cardColor: '#F6FAFF',
    textColor: '#0F1E38',
    displayColor: '#173660',
  },
  {
    ...LIGHT_GLASS,
    name: 'peach',
    swatchColors: ['#FFA07D', '#FFE2D2'],
    backgroundColor: '#FFE2D2',
    glows: [
      { x: 1, y: 0.06, radius: 0.5, color: '#FFA07D' },
      { x: -0.1, y: 0.5, radius: 0.44, color: '#FF9CC0' },
      { x: 0.9, y: 1, radius: 0.42, color: '#FFD072' },
    ],
    discs: [
      { x: 0.1, y: 0.355, radius: 0.105, color: '#FFF4E0' },
      { x: 0.95, y: 0.85, radius: 0.13, color: '#FF9478' },
    ],
    cardColor: '#FFF7F2',
    textColor: '#33140F',
    displayColor: '#66261A',
  },
  {
    ...LIGHT_GLASS,
    name: 'opal',
    swatchColors: ['#86DFBA', '#D9C9FA'],
    backgroundColor: '#E6F3EA',
    glows: [
      { x: 0, y: 0.08, radius: 0.48, color: '#86DFBA' },
      { x: 1.1, y: 0.34, radius: 0.38, color: '#F7EB8C' },
      { x: 0.85, y: 0.98, radius: 0.48, color: '#C3A9F7' },
      { x: -0.1, y: 0.72, radius: 0.3, color: '#FFBDD6' },
    ],
    discs: [{ x: 0.92, y: 0.37, radius: 0.12, color: '#8FE0C4' }],
    cardColor: '#F7FDF9',
    textColor: '#0E231D',
    displayColor: '#17473A',
  },
]);
