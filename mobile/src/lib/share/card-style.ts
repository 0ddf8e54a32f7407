import { DRAWING_FONT_SIZE } from '@billetwise/core';
import { colors } from '../theme';
import { PAGE } from './card-page';
import { markup, type Markup } from './markup';

/** Ink on white, and no backgrounds, which printers drop. Its heights are reckoned in card-page.ts. */
export function cardStyle(fontPx: number, metal: 'brass' | 'copper' = 'brass'): Markup {
  return markup`
    @page { size: A4; margin: ${PAGE.margin}pt; }
    :root { --quiet: #565d70; --rule: #cfd3dc; --mono: "JetBrains Mono", Menlo, Consolas, "DejaVu Sans Mono", monospace; }
    * { margin: 0; box-sizing: border-box; }
    body {
      font: ${fontPx}px/1.35 Inter, -apple-system, Roboto, "Segoe UI", Arial, sans-serif;
      color: ${colors.page}; padding: 0 1px; overflow-wrap: break-word; -webkit-text-size-adjust: none;
    }
    header { display: flex; align-items: center; gap: .6em; padding-bottom: .8em; border-bottom: 2px solid; }
    header svg { width: 2.8em; height: 2.8em; }
    header strong { flex: 1; font-size: 1.45em; }
    header p { text-align: right; }
    h1 { font-size: 1.7em; margin-top: .7em; white-space: pre-wrap; }
    h2 { font-size: 1em; padding: 1.5em 0 .4em; border-bottom: 1px solid; }
    .headline { font: bold 1.7em/1.35 var(--mono); color: #7d5c0c; }
    .warning { margin-top: .6em; padding: .45em .8em; border: 1px solid #b4500a; border-left-width: .35em; }
    .drawings { display: flex; height: 17.8em; margin-top: 1.2em; border: 1px solid var(--rule); }
    figure { flex: 1; min-width: 0; text-align: center; }
    figure + figure { border-left: 1px solid var(--rule); }
    figure svg { display: block; width: 100%; height: 15em; margin-top: .7em; fill: currentColor; fill-rule: evenodd; stroke-linejoin: round; }
    figure text { font: ${DRAWING_FONT_SIZE}px var(--mono); text-anchor: middle; }
    .metal { fill: ${colors[metal]}; stroke: currentColor; }
    .misfit { fill: ${colors.error}; fill-opacity: .7; stroke: #a3231a; }
    .die { fill: #eef0f4; stroke: var(--quiet); }
    .centre-line { fill: none; stroke: var(--quiet); stroke-width: .5; stroke-dasharray: 8 3 2 3; }
    .dimension { fill: none; stroke: currentColor; stroke-width: .6; }
    .facts { display: flex; gap: 2em; }
    .facts section { flex: 1; min-width: 0; }
    .facts div { display: flex; justify-content: space-between; gap: 1em; overflow-wrap: anywhere; }
    .facts dt { max-width: 62%; flex-shrink: 0; }
    .facts div, th, td { padding: .25em 0; border-bottom: 1px solid var(--rule); }
    table { width: 100%; border-collapse: collapse; }
    th, td { font-weight: normal; text-align: left; vertical-align: top; }
    th + th, td + td { padding-left: 1.2em; }
    .short { white-space: nowrap; }
    dd, .number { text-align: right; }
    dd, td.number { font: .95em/1.42 var(--mono); }
    section + section dd { font-weight: bold; }
    dt, th, figcaption, .subject { color: var(--quiet); }`;
}
