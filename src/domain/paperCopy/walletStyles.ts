import { html } from './html';

// 85.6 × 54 mm is the ID-1 bank card format. min-height lets unusually wide text enlarge a card
// instead of being clipped.
export const WALLET_STYLES = html`<style>
  .wallet {
    margin-top: 0;
    break-before: page;
  }
  .instructions {
    margin: 2mm 0 4mm;
    font-size: 9pt;
  }
  .cards {
    font-size: 0;
    orphans: 1;
    widows: 1;
  }
  .card {
    display: inline-block;
    width: 85.6mm;
    min-height: 54mm;
    margin: 0 4mm 3mm 0;
    padding: 3mm 4mm;
    border: 0.75pt dashed #000;
    border-radius: 3mm;
    font-size: 8pt;
    line-height: 1.2;
    vertical-align: top;
    break-inside: avoid;
  }
  .card .label {
    flex-shrink: 0;
    font-size: 6.5pt;
    letter-spacing: 0.2pt;
  }
  .card-header {
    display: flex;
    align-items: baseline;
    gap: 2mm;
    padding-bottom: 1mm;
    border-bottom: 1.25pt solid #000;
    line-height: 6mm;
  }
  .card-title,
  .card-contact {
    flex: 1;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .card-title {
    font-size: 11pt;
    font-weight: bold;
  }
  .card-figure {
    font-size: 15pt;
    font-weight: bold;
  }
  .card-row {
    display: flex;
    align-items: center;
    gap: 2mm;
    min-height: 5.25mm;
    border-bottom: 0.5pt solid #999;
  }
  .card-phone {
    font-size: 9pt;
    font-weight: bold;
  }
  .card-meeting {
    margin-top: 1.5mm;
  }
  .card-fact {
    display: flex;
    align-items: baseline;
    min-height: 13mm;
    padding-top: 1.5mm;
  }
  .card-fact + .card-fact {
    border-top: 0.5pt solid #999;
  }
  .card-fact > .label {
    width: 20mm;
  }
  .card-fact > :last-child {
    flex: 1;
  }
</style>`;
