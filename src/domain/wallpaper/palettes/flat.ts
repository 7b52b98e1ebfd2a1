import { type CardPalette, cycleTones, definePalettes, SOLID_BLOCKS } from './palette';

/** Solid colour blocks on white, as on the home screen. */
export const PLAIN_CARD: CardPalette = { cardColor: '#FFFFFF', textColor: '#3D4248', blocks: SOLID_BLOCKS };

export const FLAT_PALETTES = definePalettes([
  {
    ...PLAIN_CARD,
    name: 'teal',
    swatchColors: ['#0B6F69', '#FFFFFF'],
    backgroundColor: '#0B6F69',
    discs: [
      { x: 0.98, y: 0.12, radius: 0.24, color: '#19978D' },
      { x: 0.02, y: 0.99, radius: 0.25, color: '#03403E' },
    ],
    displayColor: '#FFFFFF',
  },
  {
    name: 'sunshine',
    swatchColors: ['#FFC629', '#FFF3C4'],
    backgroundColor: '#FFC629',
    pattern: { name: 'rays', color: '#FFDD66', opacity: 0.7 },
    cardColor: '#FFFDF5',
    textColor: '#38290A',
    displayColor: '#38290A',
    blocks: SOLID_BLOCKS,
    getTone: cycleTones('#FFD447', '#FF9F6B', '#8FDCCB', '#FFE9A3', '#FFB8C2', '#BFE07A', '#9CCBFF', '#FFBD59'),
  },
  {
    name: 'ocean',
    swatchColors: ['#1745D1', '#A8D8FF'],
    backgroundColor: '#1745D1',
    pattern: { name: 'waves', color: '#7FC4FF', opacity: 0.3 },
    cardColor: '#FFFFFF',
    textColor: '#12245E',
    displayColor: '#FFFFFF',
    blocks: SOLID_BLOCKS,
    getTone: cycleTones('#7DB9FF', '#D3E6FF', '#7FE0E6', '#FFDE73', '#B0B8FF', '#B9F0DC', '#A8D8FF', '#FFB9A3'),
  },
  {
    name: 'clay',
    swatchColors: ['#C65A3A', '#EFD9B4'],
    backgroundColor: '#C65A3A',
    pattern: { name: 'waves', color: '#5E1F14', opacity: 0.24 },
    cardColor: '#FBF2E4',
    textColor: '#45231A',
    displayColor: '#FFF4E4',
    blocks: SOLID_BLOCKS,
    getTone: cycleTones('#E9A080', '#EFCB7E', '#B5C49A', '#EBD7BC', '#D9A9A6', '#9FC0B8', '#DDB27C', '#F3BFA0'),
  },
  {
    name: 'neon',
    swatchColors: ['#0E0F1A', '#FF80BD'],
    backgroundColor: '#0E0F1A',
    discs: [
      { x: 0.02, y: 0.3, radius: 0.17, color: '#5B35F0' },
      { x: 1, y: 0.89, radius: 0.18, color: '#E82C86' },
    ],
    cardColor: '#1A1C2C',
    textColor: '#F2F3FF',
    displayColor: '#FFFFFF',
    blocks: SOLID_BLOCKS,
    getTone: cycleTones('#5CD6FF', '#FF80BD', '#5CF0C0', '#FFB454', '#B79BFF', '#CDF55A', '#FF9385', '#FFE75C'),
  },
  {
    name: 'retro',
    swatchColors: ['#1E3D33', '#F0C58E'],
    backgroundColor: '#F5EAD0',
    pattern: { name: 'checks', color: '#E9A25B', opacity: 0.42 },
    cardColor: '#1E3D33',
    textColor: '#FBF1D9',
    displayColor: '#1E3D33',
    blocks: SOLID_BLOCKS,
    getTone: cycleTones('#F5E6C4', '#F29B63', '#9FCBAF', '#F2C14E', '#F0B3A6', '#C7D17A', '#9CC4CE', '#E0B584'),
  },
]);
