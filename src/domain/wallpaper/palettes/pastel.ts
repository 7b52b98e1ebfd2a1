import { memoize } from '@/domain/common/memoize';
import { mixColors } from '@/domain/layout/color';

import { cycleTones, definePalettes, SOLID_BLOCKS } from './palette';

export const PASTEL_PALETTES = definePalettes([
  {
    name: 'dream',
    backgroundColor: '#F1D9EA',
    glows: [
      { x: 0.3, y: 0, radius: 0.56, color: '#8E80E6' },
      { x: 1.05, y: 0.42, radius: 0.36, color: '#FFCBB0' },
      { x: 0, y: 0.95, radius: 0.42, color: '#94E0D8' },
    ],
    cardColor: '#FFFCF8',
    tintColor: '#FFFFFF',
    photoTintColor: '#FFF6F4',
    textColor: '#433C55',
    displayColor: '#FFFFFF',
    blocks: SOLID_BLOCKS,
    getTone: memoize((classColor) => mixColors(classColor, '#FFFFFF', 0.52)),
  },
  {
    name: 'matcha',
    backgroundColor: '#E9F0DA',
    pattern: { name: 'gingham', color: '#A9C48C', opacity: 0.34 },
    cardColor: '#FCFCF4',
    textColor: '#2C4024',
    displayColor: '#2F4727',
    blocks: SOLID_BLOCKS,
    getTone: cycleTones('#C8DDB0', '#DFD0AC', '#F2E8C0', '#AFCDA4', '#E6EFD5', '#BFDCCD', '#DDE6A6'),
  },
  {
    name: 'strawberry',
    backgroundColor: '#FFD6DF',
    pattern: { name: 'dots', color: '#FFFFFF', opacity: 0.9 },
    cardColor: '#FFFAF8',
    textColor: '#5C2433',
    displayColor: '#B03F5C',
    blocks: SOLID_BLOCKS,
    getTone: cycleTones('#FFC7D3', '#FFD6BD', '#FFE9DD', '#F9B2C4', '#FDE0EB', '#EBD3F0', '#FFC4BC'),
  },
  {
    name: 'cloud',
    backgroundColor: '#CFE3FA',
    pattern: { name: 'stripes', color: '#FFFFFF', opacity: 0.5 },
    cardColor: '#FCFDFF',
    textColor: '#243A5C',
    displayColor: '#2F5488',
    blocks: SOLID_BLOCKS,
    getTone: cycleTones('#BFDBFA', '#DCD8FA', '#E3EFFC', '#BDE8EC', '#C6CFF7', '#FCF0C8', '#D3F0E4'),
  },
  {
    name: 'daisy',
    backgroundColor: '#FBE7A1',
    pattern: { name: 'flowers', color: '#FFFFFF', opacity: 0.92 },
    cardColor: '#FFFDF5',
    textColor: '#4A3812',
    displayColor: '#6E4E10',
    blocks: SOLID_BLOCKS,
    getTone: cycleTones('#FCE496', '#FFD8B5', '#FFF3CC', '#DDEBB4', '#F7D288', '#F1E4CC', '#CFE9DA'),
  },
  {
    name: 'starlight',
    backgroundColor: '#26224D',
    glows: [
      { x: 0.9, y: 1, radius: 0.55, color: '#75559F' },
      { x: 0, y: 0.2, radius: 0.45, color: '#3B3F8A' },
    ],
    pattern: { name: 'stars', color: '#FFEFC2', opacity: 0.75 },
    cardColor: '#211D42',
    textColor: '#F6F0FF',
    displayColor: '#FFF3D6',
    blocks: SOLID_BLOCKS,
    getTone: cycleTones('#C9BDF7', '#F7C4DC', '#B8D3FA', '#FBE5B4', '#E2CCF5', '#B9E8DE', '#FACDBE'),
  },
]);
