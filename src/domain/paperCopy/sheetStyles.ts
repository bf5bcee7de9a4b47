import { html } from './html';

// Only black and gray text and rules: print dialogs omit backgrounds by default.
// The 182 mm body fits A4 and Letter, and keeps its side margins where @page is ignored.
export const SHEET_STYLES = html`<style>
  @page {
    margin: 14mm;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    min-width: 0;
  }
  body {
    max-width: 182mm;
    margin: 0 auto;
    color: #000;
    font:
      10.5pt/1.35 'Helvetica Neue',
      Roboto,
      Arial,
      sans-serif;
    overflow-wrap: break-word;
    -webkit-text-size-adjust: none;
  }
  header {
    display: flex;
    align-items: flex-end;
    justify-content: space-between;
    gap: 8mm;
  }
  h1 {
    font-size: 23pt;
    line-height: 1.15;
    letter-spacing: -0.3pt;
  }
  h2 {
    padding-bottom: 1.2mm;
    border-bottom: 1.5pt solid #000;
    font-size: 13pt;
    break-after: avoid;
  }
  section {
    margin-top: 6mm;
  }
  footer {
    margin-top: 5mm;
    font-size: 8pt;
    break-before: avoid;
    break-inside: avoid;
  }
  ol {
    padding-left: 7mm;
  }
  .muted {
    color: #444;
  }
  .label {
    color: #444;
    font-size: 7.5pt;
    font-weight: bold;
    letter-spacing: 0.5pt;
    text-transform: uppercase;
  }
  .name,
  .phone,
  .line-heading {
    font-weight: bold;
  }
  .phone {
    font-size: 12pt;
  }
  .date {
    text-align: right;
  }
  .emergency {
    display: flex;
    gap: 6mm;
    padding: 3mm 5mm;
    border: 2pt solid #000;
    border-radius: 3mm;
  }
  .emergency > div {
    display: flex;
    flex: 1;
    flex-direction: column;
    justify-content: space-between;
  }
  .emergency > .blank-cell:last-child {
    flex: 0 0 124mm;
  }
  .number {
    font-size: 22pt;
    font-weight: bold;
    line-height: 1.15;
  }
  .row {
    display: flex;
    align-items: baseline;
    gap: 5mm;
    padding: 2mm 0;
    border-bottom: 0.5pt solid #999;
    break-inside: avoid;
  }
  .row > * {
    flex: 1;
  }
  .row > :first-child,
  .row > :nth-child(3) {
    flex: 0 0 46mm;
  }
  .plan {
    padding-top: 2mm;
  }
  .line {
    min-height: 0.7em;
  }
  .line-heading {
    break-after: avoid;
  }
  .fact {
    display: flex;
    align-items: baseline;
  }
  .fact + .fact {
    margin-top: 0.8mm;
  }
  .fact > .label {
    flex: 0 0 26mm;
  }
  .blank-line {
    height: 9mm;
    border-bottom: 0.5pt solid #999;
  }
</style>`;
