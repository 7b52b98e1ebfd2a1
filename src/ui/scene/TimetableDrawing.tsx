import { Fragment, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { buildRectsPath } from '@/domain/wallpaper/geometry';
import type { CardPalette } from '@/domain/wallpaper/palettes/palette';
import type { SceneTimetable } from '@/domain/wallpaper/scene-timetable';
import { getBlockColors } from '@/domain/wallpaper/themes';

import { ClassBlocks, ClassMarkers } from './ClassShapes';
import { TextLines } from './TextLines';

const RULE_OPACITY = 0.16;

type TimetableDrawingProps = { timetable: SceneTimetable; palette: CardPalette; blockRadius: number };

/** The labels, classes and week badges of a scene. */
export function TimetableDrawing({ timetable, palette, blockRadius }: TimetableDrawingProps): ReactElement {
  const { kind, rules, labels, classes, badges } = timetable;
  const { cardColor, textColor } = palette;
  return (
    <>
      {rules.length > 0 && <Path d={buildRectsPath(rules)} fill={textColor} fillOpacity={RULE_OPACITY} />}
      <TextLines lines={labels} color={textColor} />
      {kind === 'grid' ? (
        <ClassBlocks classes={classes} palette={palette} radius={blockRadius} />
      ) : (
        <ClassMarkers classes={classes} palette={palette} />
      )}
      {classes.map(({ color, subjectLines, detailLines }, index) => (
        <TextLines
          key={index}
          lines={[...subjectLines, ...detailLines]}
          color={kind === 'grid' ? getBlockColors(palette, color).textColor : textColor}
        />
      ))}
      {badges.map(({ rect, line }) => (
        <Fragment key={line.text}>
          <Rect {...rect} rx={rect.height / 2} fill={textColor} />
          <TextLines lines={[line]} color={cardColor} />
        </Fragment>
      ))}
    </>
  );
}
