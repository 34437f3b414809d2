import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import drawings from '../../../assets/expressions.json';
import type { Mode } from '../../constants/modes';
import { getScaleLevel } from '../../constants/scales';

const PATHS_BY_ASSET_ID: Record<string, { d: string; fill: string; opacity?: string }[]> = drawings;

interface ExpressionProps {
  mode: Mode;
  value: number;
  size: number | '100%';
}

/** The drawing of one level. Decorative: the level is always also given as text. */
export const Expression = memo(function Expression({
  mode,
  value,
  size,
}: ExpressionProps): ReactElement {
  const { drawingAssetId } = getScaleLevel(mode, value);
  return (
    <Svg aria-hidden testID={drawingAssetId} width={size} height={size} viewBox="0 0 200 200">
      {PATHS_BY_ASSET_ID[drawingAssetId]?.map(({ d, fill, opacity }, index) => (
        // fillOpacity draws the same as opacity here, without an offscreen layer on the phone.
        <Path key={index} d={d} fill={fill} fillOpacity={opacity ?? 1} />
      ))}
    </Svg>
  );
});
