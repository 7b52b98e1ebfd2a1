import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

type ArcProps = {
  center: number;
  radius: number;
  /** Degrees clockwise from the top. */
  startAngle?: number;
  sweepAngle?: number;
  color: string;
  thickness: number;
};

export function Arc({ center, radius, startAngle = 0, sweepAngle = 360, color, thickness }: ArcProps): ReactElement {
  const circumference = 2 * Math.PI * radius;
  return (
    <Circle
      cx={center}
      cy={center}
      r={radius}
      fill="none"
      stroke={color}
      strokeWidth={thickness}
      strokeDasharray={[(circumference * sweepAngle) / 360, circumference]}
      transform={`rotate(${startAngle - 90} ${center} ${center})`}
    />
  );
}
