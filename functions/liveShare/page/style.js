import { colors, radii, TOUCH_TARGET_SIZE } from '../../../common/theme';
import { mapColors } from '../../../map/services/style/palette';
import { TRACK_COLOR } from '../../../walks/trackColor';

export const PAGE_STYLE = `
main { max-width: 1000px; margin: 0 auto; padding: 16px 16px 40px; }
h1, h2, p, ul, ol, dl, dd, figure, pre { margin: 0; padding: 0; }
h1 { font-size: clamp(22px, 6vw, 30px); line-height: 1.2; }
h2 { font-size: 18px; line-height: 1.3; }
ul { list-style: none; }
ol { display: grid; gap: 8px; padding-left: 24px; }
dl { display: grid; gap: 10px; }
dd { font-size: 17px; font-weight: 600; }
small, dt, footer, figcaption { color: ${colors.muted}; font-size: 14px; }
footer { display: grid; gap: 8px; margin-top: 20px; }
pre { padding: 12px; border-radius: ${radii.button}px; background: ${colors.page}; font: inherit; white-space: pre-wrap; }
button { min-height: ${TOUCH_TARGET_SIZE}px; padding: 8px 24px; border: 0; border-radius: ${radii.button}px;
  background: ${colors.primary}; color: ${colors.text}; font: inherit; font-weight: 600; cursor: pointer; }
button:active { opacity: 0.7; }
[hidden], [data-part]:empty, #toast:empty { display: none !important; }

.brand { color: ${colors.link}; font-weight: 700; }
.card { display: grid; gap: 10px; margin-top: 12px; padding: 16px; border: 1px solid ${colors.border};
  border-radius: ${radii.card}px; background: ${colors.card}; --accent: ${colors.muted}; }
.live { background: ${colors.infoTint}; --accent: ${colors.link}; }
.success { background: ${colors.successTint}; --accent: ${colors.success}; }
.warning { background: ${colors.warningTint}; --accent: ${colors.warning}; }
.danger { background: ${colors.dangerTint}; --accent: ${colors.dangerText}; }
.status { gap: 6px; }
.label { color: var(--accent); font-size: 14px; font-weight: 700; }
.label::before, .summits li::before { content: ''; display: inline-block; flex: none; width: 10px; height: 10px;
  margin-right: 8px; border-radius: 50%; background: var(--accent); }
.advice { border-color: ${colors.danger}; }
.reference { font-size: 34px; font-weight: 700; line-height: 1.2; font-variant-numeric: tabular-nums; user-select: all; }
.figures { display: flex; flex-wrap: wrap; justify-content: space-between; }
.summits { display: grid; gap: 8px; --accent: ${colors.bagged}; }
.summits li { display: flex; align-items: baseline; }
.summits span { flex: 1; }
#connection { background: ${colors.warning}; color: ${colors.overlayText}; font-weight: 600; }
#toast { position: fixed; right: 16px; bottom: 16px; left: 16px; max-width: 400px; margin: auto; padding: 12px 16px;
  border-radius: ${radii.button}px; background: ${colors.overlay}; color: ${colors.overlayText}; text-align: center; }

.stale-prefix, .standby, .stale .age { display: none; }
.stale .stale-prefix { display: inline; }
.stale .status:not(.danger) { background: ${colors.card}; --accent: ${colors.muted}; }
.past-due .standby { display: grid; }

.map { gap: 0; padding: 0; overflow: hidden; }
.map svg { display: block; width: 100%; background: ${mapColors.land}; }
.map ul { display: flex; flex-wrap: wrap; gap: 6px 16px; padding: 12px 16px; }
.map li { display: flex; align-items: center; gap: 8px; }
.map li svg { flex: none; width: 28px; border-radius: 4px; }
.map text { fill: ${mapColors.text}; stroke: ${mapColors.land}; stroke-width: 3; stroke-linejoin: round; paint-order: stroke; font-size: 11px; }
.grid path { stroke: ${mapColors.grid}; stroke-width: 0.5; opacity: 0.45; }
.map .grid text { fill: ${mapColors.waterText}; font-size: 9px; }
.line { fill: none; stroke-linecap: round; stroke-linejoin: round; }
.route { stroke: ${colors.route}; stroke-width: 6; opacity: 0.45; }
.track { stroke: ${TRACK_COLOR}; stroke-width: 2.5; }
.gap { stroke: ${TRACK_COLOR}; stroke-width: 1.5; stroke-dasharray: 1 4; }
.hill { fill: ${mapColors.contourText}; }
.reached { fill: ${mapColors.bagged}; stroke: ${colors.overlay}; stroke-width: 1.5; }
.halo { fill: ${mapColors.position}; opacity: 0.2; }
.walker { fill: ${mapColors.position}; stroke: ${colors.overlay}; stroke-width: 2.5; }
.scale { fill: none; stroke: ${mapColors.text}; stroke-width: 1.5; }

@media (min-width: 760px) {
  .columns { display: flex; align-items: flex-start; gap: 12px; }
  [data-part='map'] { flex: 3; }
  .details { flex: 2; }
  button { justify-self: start; }
}
`;
