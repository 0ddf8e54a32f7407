import { drawSilhouette, type SectionPicture } from '@billetwise/core';
import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { metalColour } from './metal-colour';

interface Props {
  picture: SectionPicture;
  size: number;
  /** In place of the colour of its metal. */
  colour?: string;
}

export const SectionThumbnail = memo(function SectionThumbnail({
  picture,
  size,
  colour = metalColour(picture),
}: Props): ReactNode {
  const path = drawSilhouette(picture.contours, { width: size, height: size });
  return (
    <Svg aria-hidden width={size} height={size}>
      {/* The stroke keeps a thin wall or strip in sight. */}
      <Path d={path} fill={colour} fillRule="evenodd" stroke={colour} strokeWidth={0.75} strokeLinejoin="round" />
    </Svg>
  );
});
