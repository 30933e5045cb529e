import { lightColors as colors } from '@/theme/colors';

import type { Markup } from './markup';

/** Page margins are left to `PdfRenderer`, because each platform sets them differently. */
export const STYLESHEET: Markup = {
  source: `<style>
@page { @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; } }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { padding: 0 1px; font: 10.5pt/1.3 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  font-variant-numeric: tabular-nums; color: ${colors.onSurface}; -webkit-text-size-adjust: none; }
header { display: flex; align-items: center; padding-bottom: 8pt; border-bottom: 2pt solid ${colors.primary}; }
header div { flex: 1; margin-left: 10pt; }
header b { font-size: 14pt; color: ${colors.primary}; }
h1 { font-size: 20pt; line-height: 1.15; }
h2 { margin-bottom: 3pt; font-size: 12pt; color: ${colors.primary}; }
section, footer { margin-top: 13pt; }
section, footer, tr, .note { break-inside: avoid; }
footer { padding-top: 6pt; border-top: 0.75pt solid ${colors.outline}; break-before: avoid; }
p { margin-top: 3pt; }
small, .caption, dt, thead th { font-size: 8.5pt; font-weight: 400; color: ${colors.onSurfaceVariant}; }
small { display: block; }
svg { vertical-align: middle; fill: currentColor; font-size: 11px; }
.drawing { display: block; max-width: 100%; height: auto; margin-top: 6pt; overflow: visible; }
.muted, .axis { color: ${colors.onSurfaceVariant}; }
.axis { font-size: 9px; }
.user-text { white-space: pre-wrap; overflow-wrap: break-word; unicode-bidi: plaintext; }
dl { display: flex; margin-top: 12pt; }
dl div { flex: 1; min-width: 0; }
dl div + div { margin-left: 8pt; }
dd { font-weight: 700; }
.totals div { padding: 6pt 8pt; border: 0.75pt solid ${colors.outline}; border-radius: 6pt; }
.totals dt { font-size: 10.5pt; color: inherit; }
.totals dd { margin-top: 2pt; font-size: 16pt; }
.legend > span { display: inline-block; margin-right: 10pt; }
.advice { margin: 6pt 0; padding: 6pt 8pt; border: 1pt solid ${colors.tertiary}; border-radius: 6pt; }
table { width: 100%; margin: 3pt 0 5pt; border-collapse: collapse; table-layout: fixed; font-size: 9.5pt; }
th, td { padding: 3pt 4pt; text-align: left; border-bottom: 0.75pt solid ${colors.outlineVariant}; }
th:first-child, td:first-child { padding-left: 0; }
thead th { vertical-align: bottom; border-bottom-color: ${colors.outline}; }
.number { text-align: right; }
.number + .text { padding-left: 12pt; }
.note { display: flex; padding: 3pt 0; font-size: 9.5pt; border-bottom: 0.75pt solid ${colors.outlineVariant}; }
.note > * { flex: 0 0 80pt; }
.note .user-text { flex: 1; min-width: 0; }
</style>`,
};
