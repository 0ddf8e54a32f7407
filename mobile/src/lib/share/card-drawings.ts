import { drawDieFace, drawSection, formatCounted, type SectionDrawing, type SectionPicture } from '@billetwise/core';
import { markup, type Markup } from './markup';

const FRAME = { width: 320, height: 220 };

function figure({ width, height, parts, marks }: SectionDrawing, caption: string): Markup {
  const metal = parts.map(
    ({ role, path, transform }) => markup`<path class="${role}" d="${path}" transform="${transform}"/>`,
  );
  const dimensions = marks.map(
    ({ lines, arrowheads, label }) => markup`
      <path class="dimension" d="${lines}"/><path d="${arrowheads}"/>
      <text x="${label.x}" y="${label.y}">${label.text}</text>`,
  );
  return markup`<figure>
    <svg viewBox="0 0 ${width} ${height}">${metal}${dimensions}</svg>
    <figcaption>${caption}</figcaption>
  </figure>`;
}

export function cardDrawings(picture: SectionPicture): Markup {
  const { die, contours, name } = picture;
  return markup`<div class="drawings">
    ${figure(drawSection(picture, FRAME), name)}
    ${die && figure(drawDieFace(contours, die, FRAME), `Die face, ${formatCounted(die.cavities.length, 'cavity', 'cavities')}`)}
  </div>`;
}
