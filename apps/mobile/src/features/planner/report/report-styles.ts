import { LIGHT_COLORS } from '../../../ui/palette';

const { ink, secondary, hairline, fire } = LIGHT_COLORS;

/** The print renderer cannot load the app's fonts, so the report uses the system's. */
export const REPORT_STYLES = `
@page { margin: 16mm; }
body { margin: 0; color: ${ink}; font: 10.5pt/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
h1, h2 { font-family: Georgia, serif; font-weight: normal; break-after: avoid; }
h1 { margin: 2pt 0; font-size: 28pt; line-height: 1.15; }
h2 { margin: 18pt 0 6pt; font-size: 17pt; }
h3 { margin: 0; font-size: inherit; }
p { margin: 1pt 0 0; color: ${secondary}; }
.brand { color: ${fire}; font-size: 8.5pt; font-weight: 600; letter-spacing: 0.1em; text-transform: uppercase; }
.item { padding: 6pt 0; border-top: 1px solid ${hairline}; break-inside: avoid; }
figure { margin: 8pt 0; break-inside: avoid; }
figcaption { color: ${secondary}; font-size: 9pt; text-align: center; }
svg { display: block; width: 100%; }
.layers { orphans: 1; widows: 1; }
.layers figure { display: inline-block; width: 50%; vertical-align: top; }
.serifItalic { font-family: Times, serif; font-style: italic; }
.sansSemiBold { font-family: Helvetica, Arial, sans-serif; font-weight: 600; letter-spacing: -0.04em; }
footer { margin-top: 18pt; color: ${secondary}; font-size: 9pt; }
`;
