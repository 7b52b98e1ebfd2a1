import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { COVERED_TEXT_OPACITY, getDisplayColor, getHeadlineTint } from '@/domain/wallpaper/glass';
import type { Palette } from '@/domain/wallpaper/palettes/palette';
import type { WallpaperLayout } from '@/domain/wallpaper/wallpaper-layout';
import { TextLines } from '@/ui/scene/TextLines';

import { Background } from './Background';

type BackdropProps = { layout: WallpaperLayout; palette: Palette; photoSource: string | null };

/** A tinted tab on top of the card, which keeps the headline legible on any photo. Its foot follows the card's corners. */
function HeadlineTab({ layout: { area, card }, palette }: Omit<BackdropProps, 'photoSource'>): ReactElement {
  const { color, opacity } = getHeadlineTint(palette);
  const { rx } = card;
  const arc = `a${rx} ${rx} 0 0`;
  const topEdge = `${arc} 1 ${rx} ${-rx}h${card.width - 2 * rx}${arc} 1 ${rx} ${rx}`;
  const bottomEdge = `${arc} 0 ${-rx} ${-rx}h${2 * rx - card.width}${arc} 0 ${-rx} ${rx}`;
  return (
    <Path d={`M${card.x} ${area.y + rx}${topEdge}V${card.y + rx}${bottomEdge}z`} fill={color} fillOpacity={opacity} />
  );
}

/** Everything behind the card: the background and big text. */
export function Backdrop({ layout, palette, photoSource }: BackdropProps): ReactElement {
  const { size, bigText } = layout;
  const hasPhoto = photoSource !== null;
  const color = getDisplayColor(palette, hasPhoto);
  return (
    <>
      <Background palette={palette} size={size} photoSource={photoSource} />
      {hasPhoto && bigText.length > 0 && <HeadlineTab layout={layout} palette={palette} />}
      <TextLines lines={bigText.slice(0, 1)} color={color} />
      <TextLines
        lines={bigText.slice(1)}
        color={color}
        opacity={COVERED_TEXT_OPACITY[hasPhoto ? 'glassOverPhoto' : 'glass']}
      />
    </>
  );
}
