import { lightColors as colors } from '../theme/tokens';
import { PDF_PAGE } from './pdfPage';

// Ticks, marks and the progress bar are borders, because printers often omit backgrounds.
// WebKit ignores "break-after: avoid", so what must stay on one page shares an inline block.
export const PDF_STYLES = `
@page {
  size: A4;
  margin: ${PDF_PAGE.margin}pt;
  @bottom-right {
    content: counter(page) " / " counter(pages);
    font: 8pt Roboto, Arial, sans-serif;
    color: ${colors.textMuted};
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  font: 10.5pt/1.3 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  color: ${colors.text};
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
  -webkit-text-size-adjust: 100%;
}
article + article { break-before: page; page-break-before: always; }
.unbreakable { display: inline-block; width: 100%; vertical-align: top; break-inside: avoid; }

header { padding-bottom: 4pt; }
.byline { display: flex; justify-content: space-between; gap: 12pt; color: ${colors.textMuted}; }
.vehicle { font-weight: 700; color: ${colors.primary}; }
h1 { margin: 4pt 0 10pt; font-size: 24pt; font-weight: 800; line-height: 1.15; letter-spacing: -0.4pt; }
.scope { color: ${colors.danger}; }
.summary { display: flex; align-items: baseline; gap: 12pt; color: ${colors.textMuted}; }
.summary b { color: ${colors.text}; }
.progress { flex: 1; }
.progress b { margin-right: 4pt; font-size: 13pt; color: ${colors.primary}; }
.bar { display: flex; margin-top: 5pt; border-radius: 3pt; overflow: hidden; }
.bar div { border-top: 6pt solid ${colors.border}; }
.bar .packed { border-color: ${colors.chartGreen}; }
.bar .missing { border-color: ${colors.chartRed}; }

h2 {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  gap: 12pt;
  padding: 16pt 0 4pt;
  border-bottom: 1.5pt solid ${colors.text};
  font-size: 12.5pt;
  font-weight: 800;
}
h2 small { flex: none; font-size: 9pt; font-weight: 400; color: ${colors.textMuted}; }

.row { display: flex; align-items: center; gap: 9pt; padding: 4.5pt 0; border-bottom: 0.75pt solid ${colors.border}; }
.box { flex: none; position: relative; width: 13pt; height: 13pt; border: 1.2pt solid ${colors.textMuted}; border-radius: 3pt; }
.packed .box { border-color: ${colors.primary}; background: ${colors.successFill}; }
.packed .box::after {
  content: "";
  position: absolute;
  left: 3.5pt;
  top: 0.8pt;
  width: 3pt;
  height: 6.5pt;
  border: solid ${colors.primary};
  border-width: 0 1.6pt 1.6pt 0;
  transform: rotate(45deg);
}
.missing .box { border-color: ${colors.danger}; }
.photo { flex: none; width: 34pt; }
img.photo { height: 34pt; border-radius: 5pt; object-fit: cover; }
.description { flex: 1; min-width: 0; }
.quantity { font-weight: 700; }
.note { font-size: 9pt; color: ${colors.textMuted}; }
.location { max-width: 30%; font-size: 9pt; color: ${colors.textMuted}; text-align: right; }
.mark {
  display: inline-block;
  margin-left: 4pt;
  padding: 0 5pt;
  border: 0.75pt solid ${colors.danger};
  border-radius: 7pt;
  background: ${colors.dangerFill};
  font-size: 8pt;
  font-weight: 700;
  color: ${colors.danger};
  vertical-align: 0.75pt;
}
`;
