import { pickTextColor, withOpacity } from '../../../../src/theme/contrast';
import type { EventLook } from '../../../../src/theme/eventLook';
import type { EVENT_FONT_IDS } from '../../../../src/theme/typography';

export type FontId = (typeof EVENT_FONT_IDS)[number];

const SANS_FONTS = 'system-ui,"Noto Sans","Segoe UI",Roboto,sans-serif';

/** The nearest system fonts, for everything but the counter's digits. */
const FONT_STYLES: Record<FontId, string> = {
  sans: `--font:${SANS_FONTS};--title-weight:600;--number-weight:300`,
  serif: '--font:ui-serif,Georgia,"Noto Serif",serif;--title-weight:400;--number-weight:400',
  round: `--font:ui-rounded,Nunito,${SANS_FONTS};--title-weight:700;--number-weight:700`,
  mono: '--font:ui-monospace,Menlo,Consolas,monospace;--title-weight:400;--number-weight:400',
};

const LAYOUT = `
*{box-sizing:border-box;margin:0}
html{background:var(--background);color:var(--text);font:400 100%/1.45 ${SANS_FONTS};-webkit-text-size-adjust:100%}
body{position:relative;display:flex;flex-direction:column;align-items:center;min-height:100vh;min-height:100dvh;padding:0 20px;text-align:center}
.artwork,.artwork svg,.motion{position:absolute;inset:0;width:100%;height:100%}
.landscape{display:none}
.motion{opacity:0}
main,footer{position:relative;width:100%}
main{display:flex;flex:1;flex-direction:column;align-items:center;justify-content:center;max-width:44rem;padding:32px 0 max(120px,17vh)}
.emoji{font-size:clamp(2.5rem,7vh,4rem);line-height:1.3;overflow-wrap:anywhere}
h1{max-width:100%;margin:4px 0 6px;font:var(--title-weight) clamp(1.5rem,1.1rem + 2vw,2.75rem)/1.25 var(--font);overflow-wrap:anywhere;text-wrap:balance}
p{text-wrap:balance}
.date{font-size:clamp(.875rem,.8rem + .45vw,1.125rem)}
.number{display:block;font-family:Numerals,var(--font);font-weight:var(--number-weight);font-variant-numeric:tabular-nums;line-height:1.15}
.days{font-size:min(24vw,19vh,11rem);letter-spacing:-.02em}
.today{margin-top:16px;font-size:min(15vw,14vh,7rem);overflow-wrap:anywhere}
.today:empty{display:none}
.days-label{display:block;font-size:clamp(1.0625rem,1rem + .45vw,1.375rem)}
.time{direction:ltr;display:flex;flex-wrap:wrap;justify-content:center;gap:8px;margin-top:clamp(12px,3vh,28px);font-size:clamp(.8125rem,.78rem + .2vw,.9375rem)}
.time>span{min-width:5.2em}
.time .number{font-size:2.3em}
.notice{max-width:26rem;margin-top:8px}
.icon{width:1.25em;height:1.25em;flex:none;fill:none;stroke:currentColor;stroke-width:1.7;stroke-linecap:round;stroke-linejoin:round}
.notice-icon{display:grid;place-items:center;width:88px;height:88px;margin-bottom:20px;border-radius:50%;background:var(--tint);font-size:32px}
footer{max-width:30rem;padding-bottom:max(20px,3vh,env(safe-area-inset-bottom));font-size:.875rem}
.actions{display:flex;flex-wrap:wrap;gap:10px}
a{color:inherit}
a:focus-visible{outline:3px solid var(--text);outline-offset:3px}
.button{display:flex;flex:1 1 13rem;align-items:center;justify-content:center;gap:8px;min-height:52px;padding:8px 16px;border:1px solid var(--outline);border-radius:14px;background:var(--shade);font-size:1rem;font-weight:600;text-decoration:none}
.primary{border-color:var(--text);background:var(--text);color:var(--on-text)}
.button:hover{opacity:.92}
.button:active{opacity:.75}
.stores a{display:inline-block;min-height:44px;padding:12px 6px}
.watermark{display:inline-block;margin-top:14px;padding:4px 14px;border-radius:99px;background:var(--shade)}
@media (min-aspect-ratio:1/1){.portrait{display:none}.landscape{display:block}}
@media (prefers-reduced-motion:no-preference){
main{animation:enter .5s ease-out}
.motion{animation:glow 4s ease-in-out infinite alternate}
@keyframes glow{to{opacity:1}}
@keyframes enter{from{opacity:0;transform:translateY(10px)}}}`;

export function renderStyles(
  theme: EventLook['theme'],
  fontId: FontId,
  numeralFont?: Buffer,
): string {
  const onText = pickTextColor([theme.textColor]);
  const variables = [
    `--text:${theme.textColor}`,
    `--on-text:${onText}`,
    `--background:${theme.colors[0]}`,
    `--tint:${withOpacity(theme.textColor, 0.12)}`,
    `--outline:${withOpacity(theme.textColor, 0.4)}`,
    `--shade:${withOpacity(onText, 0.3)}`,
    FONT_STYLES[fontId],
  ];
  const fontFace = numeralFont
    ? `@font-face{font-family:Numerals;font-weight:100 900;src:url(data:font/woff2;base64,${numeralFont.toString('base64')})}`
    : '';
  return `${fontFace}:root{${variables.join(';')}}${LAYOUT}`;
}
